import { useTranslation } from 'react-i18next';
import { SearchIcon, XIcon } from '../../constants/icons';
import { IconButton } from '../buttons/IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 254;

interface SearchFieldProps {
  placeholder: string;
  query: string;
  onChangeQuery(query: string): void;
}

export function SearchField({
  placeholder,
  query,
  onChangeQuery,
}: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      Icon={SearchIcon}
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={query}
      onChangeText={onChangeQuery}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoComplete="off"
      enterKeyHint="search"
      trailing={
        query !== '' && (
          <IconButton
            Icon={XIcon}
            label={t('common.clearSearch')}
            onPress={() => onChangeQuery('')}
          />
        )
      }
    />
  );
}
