import { z } from 'zod';

import { noteText, title } from '../../fields';
import type { KindRules } from '../rules';

export const noteSchema = z.object({ title, body: noteText.default('') });

export const notes: KindRules<typeof noteSchema> = { event: 'note', schema: noteSchema };
