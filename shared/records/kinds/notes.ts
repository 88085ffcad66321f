import { z } from 'zod';

import { noteText, title } from '../../fields';
import type { KindRules, Stored } from '../rules';

export const noteSchema = z.object({ title, body: noteText.default('') });

export type Note = Stored<typeof noteSchema>;

export const notes: KindRules<typeof noteSchema> = { event: 'note', schema: noteSchema };
