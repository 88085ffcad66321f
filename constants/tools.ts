import type { Tool } from '@/shared/groups';
import type { Kind } from '@/shared/records/kinds';

import type { IconName } from './icons';

interface ToolEntry {
  icon: IconName;
  activeIcon: IconName;
  /** Where quick add leads, within the group. */
  addPath: string;
}

/** A tool's tab is the route of its name, and its other screens sit in the folder of its name. */
export const TOOL_REGISTRY: Record<Tool, ToolEntry> = {
  expenses: { icon: 'wallet-outline', activeIcon: 'wallet', addPath: 'expenses/edit' },
  shopping: { icon: 'cart-outline', activeIcon: 'cart', addPath: 'shopping?add=1' },
  calendar: { icon: 'calendar-outline', activeIcon: 'calendar', addPath: 'calendar/edit' },
  tasks: {
    icon: 'checkmark-circle-outline',
    activeIcon: 'checkmark-circle',
    addPath: 'tasks/edit',
  },
  notes: { icon: 'reader-outline', activeIcon: 'reader', addPath: 'notes/edit' },
  polls: { icon: 'stats-chart-outline', activeIcon: 'stats-chart', addPath: 'polls/edit' },
  documents: {
    icon: 'document-attach-outline',
    activeIcon: 'document-attach',
    addPath: 'documents/edit',
  },
  map: { icon: 'map-outline', activeIcon: 'map', addPath: 'map/edit' },
};

interface KindEntry {
  tool: Tool;
  /** Takes `?id=` to edit, and `&reopen=1` to start from what was not saved. */
  editorPath?: string;
}

export const KIND_REGISTRY: Record<Kind, KindEntry> = {
  expenses: { tool: 'expenses', editorPath: 'expenses/edit' },
  repayments: { tool: 'expenses', editorPath: 'expenses/edit-repayment' },
  schedules: { tool: 'expenses', editorPath: 'expenses/edit-repeating' },
  shopping: { tool: 'shopping', editorPath: 'shopping/edit' },
  events: { tool: 'calendar', editorPath: 'calendar/edit' },
  tasks: { tool: 'tasks', editorPath: 'tasks/edit' },
  notes: { tool: 'notes', editorPath: 'notes/edit' },
  polls: { tool: 'polls', editorPath: 'polls/edit' },
  votes: { tool: 'polls' },
  documents: { tool: 'documents', editorPath: 'documents/edit' },
  'document-requests': { tool: 'documents', editorPath: 'documents/edit-request' },
  answers: { tool: 'documents' },
  places: { tool: 'map', editorPath: 'map/edit' },
  stops: { tool: 'map' },
};
