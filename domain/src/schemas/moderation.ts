import { z } from 'zod';
import { TEXT_LIMITS } from '../limits.ts';
import { personSchema, suspensionSchema } from './account.ts';
import { textField } from './fields.ts';

export const suspensionInput = z.object({ reason: textField(TEXT_LIMITS.suspensionReason) });

export const suspendedPersonSchema = personSchema.extend(suspensionSchema.shape);
export type SuspendedPerson = z.infer<typeof suspendedPersonSchema>;
