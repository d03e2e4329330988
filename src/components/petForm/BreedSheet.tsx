// The breed search, with each breed's range and Mixed/Other always in reach.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { breedRangeKg } from '@core/breeds/breeds';
import { breedSearch } from '@core/breeds/search';
import type { Species } from '@core/model/pet';
import { MIXED } from '@/forms/petValues';
import { useUnits } from '@/hooks/useClient';
import * as format from '@/text/format';
import { space } from '@/theme/tokens';
import { UnderlinedInput } from '../fields/TextField';
import { ListRow, RowGroup } from '../ui/Rows';
import { Sheet } from '../ui/Sheet';

interface Props {
  species: Species;
  onPick: (breedId: string) => void;
  onClose: () => void;
}

export function BreedSheet({ species, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const units = useUnits();
  const [query, setQuery] = useState('');
  const found = useMemo(() => breedSearch(species), [species])(query);
  return (
    <Sheet isTall title={t('petForm.breed')} onClose={onClose}>
      <UnderlinedInput
        label={t('petForm.search')}
        placeholder={t(`petForm.searchExample.${species}`)}
        hint={found.length === 0 ? t('petForm.noMatch') : null}
        autoFocus
        autoCorrect={false}
        maxLength={60}
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        data={found}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            value={format.weightRange(breedRangeKg(item), units)}
            trailing={null}
            onPress={() => onPick(item.id)}
          />
        )}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        style={styles.list}
      />
      <RowGroup>
        <ListRow
          title={t('petForm.mixed')}
          detail={t('petForm.mixedHint')}
          onPress={() => onPick(MIXED)}
        />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, marginHorizontal: -space.lg } });
