import {cases} from './cases.ts';
import {common} from './common.ts';
import {halls} from './halls.ts';
import {mail} from './mail.ts';
import {people} from './people.ts';

export const en = {...common, ...cases, ...people, halls, mail};
