import { findMentions } from '@goodcheck/client/messages/mentions';
import { openURL } from 'expo-linking';
import { LinkifyIt } from 'linkify-it';
import { Platform, StyleSheet } from 'react-native';
import { Text } from '../../../design-system';
import { useHub } from '../../../shell/context';
import { MarkedText, type Mark } from '../MarkedText';

/** Web and mail addresses only. */
const linkFinder = new LinkifyIt({ fuzzyLink: true }).add('ftp:', null).add('//', null);

const linkTo = (url: string) =>
  Platform.OS === 'web'
    ? { href: url, hrefAttrs: { target: '_blank', rel: 'noreferrer' } }
    : { onPress: () => void openURL(url) };

interface Props {
  text: string;
  mentions: string[];
  /** The bubble is filled with the action colour. */
  onAccent: boolean;
}

export function BubbleText({ text, mentions, onAccent }: Props) {
  const mentioned = useHub().members.filter(({ userId }) => mentions.includes(userId));
  const names = findMentions(text, mentioned).map((range): Mark => ({
    ...range,
    draw: (name) => (
      <Text variant="strong" colour={onAccent ? 'onAccent' : 'action'}>
        {name}
      </Text>
    ),
  }));
  const links = (linkFinder.match(text) ?? []).map(({ index, lastIndex, url }): Mark => ({
    start: index,
    end: lastIndex,
    draw: (address) => (
      <Text
        role="link"
        {...linkTo(url)}
        colour={onAccent ? 'onAccent' : 'info'}
        style={styles.link}
      >
        {address}
      </Text>
    ),
  }));
  return (
    <Text colour={onAccent ? 'onAccent' : 'text'}>
      <MarkedText text={text} marks={[...names, ...links]} />
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
