import { z } from 'zod';
import { defineFact } from '../defineFact';

export const textFact = defineFact(z.string().trim().min(1));
export const booleanFact = defineFact(z.boolean());
export const integerFact = defineFact(z.int());
export const positiveFact = defineFact(z.number().positive());
export const nonNegativeFact = defineFact(z.number().nonnegative());
