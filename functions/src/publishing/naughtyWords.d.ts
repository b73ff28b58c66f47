declare module 'naughty-words' {
  const termsByLanguage: Readonly<Record<string, readonly string[] | undefined>>;
  export default termsByLanguage;
}
