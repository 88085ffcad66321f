import account from './account.json';
import billing from './billing.json';
import calendar from './calendar.json';
import common from './common.json';
import controls from './controls.json';
import crash from './crash.json';
import currencies from './currencies.json';
import documents from './documents.json';
import expenseEditor from './expense-editor.json';
import groups from './groups.json';
import ledger from './ledger.json';
import map from './map.json';
import members from './members.json';
import notes from './notes.json';
import notifications from './notifications.json';
import polls from './polls.json';
import shopping from './shopping.json';
import sync from './sync.json';
import tasks from './tasks.json';
import transfer from './transfer.json';

export const en = {
  common,
  account,
  billing,
  calendar,
  controls,
  crash,
  currencies,
  documents,
  expenseEditor,
  groups,
  ledger,
  map,
  members,
  notes,
  notifications,
  polls,
  shopping,
  sync,
  tasks,
  transfer,
};
