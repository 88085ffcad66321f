import type { Topic } from './groups';
import { KINDS, rulesOf } from './records/kinds';

const CHANGES = ['created', 'updated', 'deleted'] as const;
export type Change = (typeof CHANGES)[number];

/** The one argument of every hub event. It carries no content. */
export interface EventPayload {
  groupId: string;
  id: string;
  revision: number;
}

export function eventName(topic: Topic, change: Change): string {
  if (topic === 'group') return `group.${change}`;
  return `${topic === 'members' ? 'member' : rulesOf(topic).event}.${change}`;
}

const TOPICS: Topic[] = ['group', 'members', ...KINDS];

export const TOPIC_OF_EVENT: ReadonlyMap<string, Topic> = new Map(
  TOPICS.flatMap((topic) => CHANGES.map((change) => [eventName(topic, change), topic] as const)),
);
