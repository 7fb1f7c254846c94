interface MessageTree {
  [key: string]: string | MessageTree;
}

/** Chinese has one plural form, so it has every `key_other` and no `key_one`. */
type ChineseMessages<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : ChineseMessages<English[Key]>;
};

/** Declares one namespace. A key that is missing from either language fails to compile. */
export function defineMessages<const English extends MessageTree>(messages: {
  en: English;
  zh: NoInfer<ChineseMessages<English>>;
}) {
  return messages;
}
