import { MAX_QUERY_LENGTH } from '@goodcheck/contracts/messages';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, space, TextField } from '../../../design-system';
import { useHub } from '../../../shell/context';
import { Page } from '../../../shell/Page';
import { SearchResults } from './SearchResults';

export function SearchScreen() {
  const [typed, setTyped] = useState('');
  return (
    <Page title="Search" subtitle={useHub().name} scroll={false}>
      <View style={styles.content}>
        <TextField
          label="Search messages"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          value={typed}
          onChangeText={setTyped}
        />
        {typed.trim() ? (
          <SearchResults q={typed.trim()} />
        ) : (
          <EmptyState
            scroll
            icon="search-outline"
            title="Find any message"
            text="Try a word, a name, or a code such as 24B. Your channels and direct messages are all searched."
          />
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: space.sm, paddingTop: space.sm },
});
