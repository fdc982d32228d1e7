import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { Keyboard } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useUiText } from './locales';
import { TextField } from './TextField';

const MAX_SEARCH_LENGTH = 200;

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  autoFocus?: boolean;
  className?: string;
}

export function SearchField(props: Props) {
  const t = useUiText();
  return (
    <TextField
      {...props}
      label={props.placeholder}
      isLabelHidden
      role="searchbox"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      onSubmitEditing={() => Keyboard.dismiss()}
      leading={<Icon icon={Search} size={18} color="muted-foreground" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            color="muted-foreground"
            className="-mr-2.5"
            label={t('clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
