import { KIND_REGISTRY } from '@/constants/tools';
import type { MyGroup } from '@/shared/groups';
import { effectOn } from '@/shared/money/balances';
import type { Kind, RecordOf } from '@/shared/records/kinds';

import { formatMoney } from '../format/money';
import { i18n } from '../i18n';
import type { Arrival } from '../sync/kind-copy';
import type { Message } from './notifier';

/** The group that the news is about, as the signed-in member sees it. */
interface Reader {
  group: Pick<MyGroup, 'id' | 'name' | 'tools'>;
  myId: string;
  nameOf(memberId: string): string;
  href(path?: string, query?: Record<string, string>): string;
}

type Rule<K extends Kind> = (
  record: RecordOf<K>,
  before: RecordOf<K> | undefined,
  reader: Reader,
) => Pick<Message, 'body' | 'href'> | null;

type Money = RecordOf<'expenses' | 'repayments'>;

const MOST_MESSAGES_AT_ONCE = 3;

const t = i18n.getFixedT(null, 'notifications');

function movesBalance(myId: string, record: Money, before: Money | undefined): boolean {
  return effectOn(myId, record) !== (before ? effectOn(myId, before) : 0);
}

function actionOn(record: Money, before: Money | undefined): 'added' | 'changed' | 'deleted' {
  if (record.deleted) return 'deleted';
  const isAdded = before ? before.deleted : record.createdBy === record.updatedBy;
  return isAdded ? 'added' : 'changed';
}

const RULES: { [K in Kind]?: Rule<K> } = {
  expenses(expense, before, { myId, nameOf, href }) {
    if (!movesBalance(myId, expense, before)) return null;
    const action = actionOn(expense, before);
    const what = t(`expense.${action === 'added' && expense.scheduleId ? 'repeated' : action}`, {
      name: nameOf(expense.updatedBy),
      title: expense.title,
    });
    const effect = effectOn(myId, expense);
    const amount = formatMoney(Math.abs(effect), expense.currency);
    return {
      body: effect === 0 ? what : t(`expense.${effect > 0 ? 'owed' : 'owing'}`, { what, amount }),
      href: href(`expenses/${expense.id}`),
    };
  },

  repayments(repayment, before, { myId, nameOf, href }) {
    if (!movesBalance(myId, repayment, before)) return null;
    const nameOrYou = (memberId: string): string =>
      memberId === myId ? t('you') : nameOf(memberId);
    return {
      body: t(`repayment.${actionOn(repayment, before)}`, {
        name: nameOf(repayment.updatedBy),
        amount: formatMoney(repayment.amountMinor, repayment.currency),
        from: nameOrYou(repayment.fromId),
        to: nameOrYou(repayment.toId),
      }),
      href: repayment.deleted
        ? href('expenses/activity')
        : href('expenses/edit-repayment', { id: repayment.id }),
    };
  },

  tasks(task, before, { myId, nameOf, href }) {
    const giverId = task.fieldStamps?.assigneeId ? task.updatedBy : task.createdBy;
    const isNewlyMine = task.assigneeId === myId && before?.assigneeId !== myId;
    if (!isNewlyMine || giverId === myId || task.done || task.deleted) return null;
    return {
      body: t('task', { name: nameOf(giverId), title: task.title }),
      href: href('tasks/edit', { id: task.id }),
    };
  },

  polls(poll, before, { myId, nameOf, href }) {
    if (before || poll.createdBy === myId || poll.status === 'closed' || poll.deleted) return null;
    return {
      body: t('poll', { name: nameOf(poll.createdBy), question: poll.question }),
      href: href('polls'),
    };
  },

  'document-requests'(request, before, { myId, nameOf, href }) {
    const isNewlyAsked = request.askedIds.includes(myId) && !before?.askedIds.includes(myId);
    if (!isNewlyAsked || request.deleted) return null;
    return {
      body: t('request', { name: nameOf(request.updatedBy), title: request.title }),
      href: href(`documents/requests/${request.id}`),
    };
  },
};

/** What to tell a member about records that reached one group together. Much news becomes one message. */
export function messagesFor(arrivals: readonly Arrival[], reader: Reader): Message[] {
  const { group, myId } = reader;
  const messages = new Map<string, Message>();
  for (const { groupId, kind, records, before } of arrivals) {
    const rule = RULES[kind] as Rule<Kind> | undefined;
    if (!rule || groupId !== group.id || !group.tools.includes(KIND_REGISTRY[kind].tool)) continue;
    for (const record of records) {
      if (record.updatedBy === myId) continue;
      const held = before.get(record.id) as RecordOf<Kind> | undefined;
      const news = rule(record as RecordOf<Kind>, held, reader);
      if (news) messages.set(record.id, { ...news, id: record.id, title: group.name });
      if (messages.size > MOST_MESSAGES_AT_ONCE)
        return [{ id: group.id, title: group.name, body: t('many'), href: reader.href() }];
    }
  }
  return [...messages.values()];
}
