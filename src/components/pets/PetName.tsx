// A pet's name beside its portrait. A long one is set smaller, so that its words stay whole.
import { AppText } from '../ui/AppText';

/** What a heading has room for on the narrowest phone. */
const LONGEST_WORD = 9;

export function PetName({ name, numberOfLines }: { name: string; numberOfLines?: number }) {
  const isLong = name.split(/\s/).some((word) => word.length > LONGEST_WORD);
  return (
    <AppText kind={isLong ? 'rowTitle' : 'heading'} numberOfLines={numberOfLines}>
      {name}
    </AppText>
  );
}
