// The database's collation is the operator's choice, and "C" would put Łódź after Wrocław.
const { compare } = new Intl.Collator('en');

export const alphabeticalBy = (field) => (first, second) => compare(first[field], second[field]);
