/** The keys of an English section. A missing or extra key in another language is a type error. */
export type Translation<Source> = {
    [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};
