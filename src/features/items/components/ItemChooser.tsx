import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { PAGE_SIZE } from '@/config/limits';
import { useToday } from '@/providers/CalendarProvider';
import { usePages } from '@/providers/reads';
import { SearchField } from '@/shared/components/Field';
import { PagedList } from '@/shared/components/PagedList';
import { pageStyles } from '@/shared/components/Screen';
import { Blank } from '@/shared/components/states';
import { useStrayKeys } from '@/shared/hooks/useStrayKeys';
import type { Item } from '@/stock/types';

import { readItemPage, type ListedItem } from '../data/items.repository';
import { ItemRow } from './ItemRow';

interface Props {
  onChoose(item: Item): void;
  /** Leaves out how much is in stock, for a blind count. */
  blind?: boolean;
  /** Beside the search field. */
  accessory?: ReactNode;
  /** Above the items. */
  header?: ReactNode;
  /** Is offered the text at Enter, and tells whether it took it as a code. The keys stay in the field for the next one. */
  onEnter?(text: string): Promise<boolean>;
  /** Shown in place of the items until something is typed. */
  children?: ReactNode;
}

/** Search and choose an active item. It fills a `Screen` or a `Sheet` that has `list` set. */
export function ItemChooser({ onChoose, blind, accessory, header, onEnter, children }: Props) {
  const [search, setSearch] = useState('');
  const field = useRef<TextInput>(null);
  useStrayKeys(field, onEnter !== undefined);

  // The field is cleared at once, since a hand scanner may already be typing the next code.
  async function enter(text: string) {
    setSearch('');
    if (text.trim() !== '' && (await onEnter?.(text))) return;
    setSearch((typed) => typed || text);
    field.current?.blur();
  }

  return (
    <>
      <View style={[pageStyles.content, styles.search]}>
        <SearchField
          ref={field}
          label="Search items"
          placeholder="Name or code"
          value={search}
          onChangeText={setSearch}
          accessory={accessory}
          {...(onEnter && { submitBehavior: 'submit', onSubmitEditing: ({ nativeEvent }) => enter(nativeEvent.text) })}
        />
      </View>
      {children && search === '' ? (
        children
      ) : (
        <Matches blind={blind} search={search} header={header} onChoose={onChoose} onMany={() => field.current?.focus()} />
      )}
    </>
  );
}

type MatchesProps = Pick<Props, 'header' | 'blind' | 'onChoose'> & { search: string; onMany(): void };

function Matches({ search, header, blind, onChoose, onMany }: MatchesProps) {
  const today = useToday();
  const items = usePages<ListedItem>(['items', 'active', search, today], (sql, after) =>
    readItemPage(sql, { filter: 'active', search, today }, after),
  );
  // Where there are too many items to look through, the keyboard comes up by itself.
  const many = (items.rows?.length ?? 0) >= PAGE_SIZE;
  const focusSearch = useEffectEvent(onMany);
  useEffect(() => void (many && focusSearch()), [many]);
  return (
    <PagedList
      {...items}
      startOver={search}
      header={header}
      keyOf={(item) => item.id}
      renderRow={(item) => <ItemRow item={item} blind={blind} onPress={() => onChoose(item)} />}
      empty={
        <Blank
          icon="magnify"
          title="No items found"
          message={search ? 'Try another name, SKU or barcode.' : 'Add an item first.'}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: 0 },
});
