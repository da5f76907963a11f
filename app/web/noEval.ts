import {config} from 'zod';

// The page's content security policy forbids eval, which zod would otherwise try when a schema is made.
config({jitless: true});
