/** The keys of an English catalog, each mapped to text in another language. */
export type Translation<Catalog> = {
  [Key in keyof Catalog]: Catalog[Key] extends string
    ? string
    : Translation<Catalog[Key]>;
};
