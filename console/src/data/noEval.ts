import {config} from 'zod';

// zod would try `eval` as the first schema is made, which the content security policy reports.
config({jitless: true});
