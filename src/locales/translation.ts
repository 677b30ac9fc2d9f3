/**
 * The keys of the Korean resource `Source`, which another language must define too.
 * A key that takes `count` holds the plural form, and `<key>_one` may add the singular.
 */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
} & {
  [Key in keyof Source & string as `${Key}_one`]?: string;
};
