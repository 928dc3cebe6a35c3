import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../i18n';
import theme from '../themes';
import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';

const { colors, radius, space } = theme;

const SearchBox = ({ value, onChange, label, style, ...props }) => {
  const t = useT();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, style]}>
      <Icon name='magnify' color='muted' />
      <Input
        role='searchbox'
        aria-label={label ?? t('common.search')}
        placeholder={label ?? t('common.search')}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='search'
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon='close'
          label={t('shared.list.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.ground,
  },
  focused: { borderColor: colors.ink, boxShadow: `0 0 0 1px ${colors.ink}` },
});

export default SearchBox;
