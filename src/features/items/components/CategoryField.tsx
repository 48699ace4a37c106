import { useRead } from '@/providers/reads';
import { Chip } from '@/shared/components/Chip';
import { Field } from '@/shared/components/Field';
import { Cluster } from '@/shared/components/layout';
import { foldText } from '@/shared/utils/text';

import { readCommonCategories } from '../data/itemEdit.repository';

interface Props {
  value: string;
  error?: string;
  autoFocus: boolean;
  onChangeText(category: string): void;
}

/** A category is made by typing it. Those in use are one tap away. */
export function CategoryField(field: Props) {
  const common = useRead(['commonCategories'], readCommonCategories) ?? [];
  const offered = common.filter((category) => category !== field.value && foldText(category).includes(foldText(field.value)));
  return (
    <>
      <Field label="Category" hint="A count can cover one category." {...field} />
      {offered.length > 0 && (
        <Cluster>
          {offered.map((category) => (
            <Chip key={category} label={category} onPress={() => field.onChangeText(category)} />
          ))}
        </Cluster>
      )}
    </>
  );
}
