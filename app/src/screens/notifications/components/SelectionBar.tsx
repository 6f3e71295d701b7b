import { useTranslation } from 'react-i18next';
import { Button, FooterBar } from '../../../components/ui';
import { type Action, ACTION_ICONS } from '../actionIcons';

interface Props {
  disabled: boolean;
  onAction: (action: Action) => void;
}

const ACTIONS: Action[] = ['read', 'unread', 'deleted'];

export function SelectionBar({ disabled, onAction }: Props) {
  const { t } = useTranslation();
  return (
    <FooterBar>
      {ACTIONS.map(action => (
        <Button
          key={action}
          size="stacked"
          grow={1}
          variant={action === 'deleted' ? 'dangerQuiet' : 'quiet'}
          icon={ACTION_ICONS[action]}
          label={t(`notifications.actions.${action}`)}
          disabled={disabled}
          onPress={() => onAction(action)}
        />
      ))}
    </FooterBar>
  );
}
