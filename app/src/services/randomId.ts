import {nanoid} from '@reduxjs/toolkit';

/** Unique, but no secret: it needs no Web Crypto, which Hermes and plain-http pages lack. */
export const randomId = (): string => nanoid();
