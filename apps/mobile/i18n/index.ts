import { I18n } from 'i18n-js';

import { en } from './en';

interface PluralForms {
  zero?: string;
  one: string;
  other: string;
}

/** Every dotted path in `Tree` that ends at a string or at plural forms. */
type MessagePath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | PluralForms
    ? Key
    : `${Key}.${MessagePath<Tree[Key]>}`;
}[keyof Tree & string];

type MessageAt<Tree, Path> = Path extends `${infer Head extends keyof Tree & string}.${infer Tail}`
  ? MessageAt<Tree[Head], Tail>
  : Tree[Path & keyof Tree];

type Placeholder<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholder<Rest>
  : never;

type ParameterName<Message> = Message extends PluralForms
  ? 'count' | Placeholder<Message[keyof Message]>
  : Placeholder<Message>;

type ParameterArguments<Name extends string> = [Name] extends [never]
  ? []
  : [parameters: Record<Name, string | number>];

type MessageKey = MessagePath<typeof en>;

const i18n = new I18n({ en });

/**
 * Returns the message at `key`. The compiler requires a parameter for each `{{placeholder}}`, and
 * `count` for a message with plural forms.
 */
export function t<Key extends MessageKey>(
  key: Key,
  ...[parameters]: ParameterArguments<ParameterName<MessageAt<typeof en, Key>>>
): string {
  return i18n.t(key, parameters);
}
