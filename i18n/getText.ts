import { I18n } from 'i18n-js';
import account from './en/account.json';
import auth from './en/auth.json';
import camp from './en/camp.json';
import common from './en/common.json';
import gym from './en/gym.json';
import history from './en/history.json';
import nutrition from './en/nutrition.json';
import roadwork from './en/roadwork.json';
import speech from './en/speech.json';
import sync from './en/sync.json';
import timer from './en/timer.json';
import today from './en/today.json';
import transfer from './en/transfer.json';

const en = {
  account,
  auth,
  camp,
  common,
  gym,
  history,
  nutrition,
  roadwork,
  speech,
  sync,
  timer,
  today,
  transfer,
};

type KeyPath<T> = {
  [Key in keyof T & string]: T[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPath<T[Key]>}`;
}[keyof T & string];

export type TextKey = KeyPath<typeof en>;

const i18n = new I18n({ en }, { locale: 'en' });

// Each area's file maps the server's error codes for that area under "errorCodes".
const TEXT_BY_ERROR_CODE = new Map<string, string>(
  Object.values(en).flatMap((area) =>
    'errorCodes' in area ? Object.entries<string>(area.errorCodes as Record<string, string>) : [],
  ),
);

/** Returns the text at `key` with its `%{name}` placeholders filled. `values.count` selects the plural form. */
export function getText(key: TextKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}

export function findErrorCodeText(errorCode: string): string | undefined {
  return TEXT_BY_ERROR_CODE.get(errorCode);
}
