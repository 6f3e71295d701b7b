import type { AnswerValue } from '@domain/api/checklists';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CheckIcon, Icon, XIcon } from '../../../components/icons';
import { Pill, Row, Text, Touchable } from '../../../components/ui';
import { fieldBox } from '../../../components/ui/form/fieldBox';
import { sizes, tones } from '../../../theme';

interface Props {
  label: string;
  value: AnswerValue;
  disabled: boolean;
  onPass: () => void;
  onFail: () => void;
}

const VERDICTS = [
  { name: 'pass', passes: true, icon: CheckIcon, tone: 'success' },
  { name: 'fail', passes: false, icon: XIcon, tone: 'danger' },
] as const;

export function PassFail({ label, value, disabled, onPass, onFail }: Props) {
  const { t } = useTranslation();
  if (disabled) {
    const given = VERDICTS.find(({ passes }) => passes === value);
    return given ? (
      <Row>
        <Pill
          size="large"
          icon={given.icon}
          tone={given.tone}
          label={t(`checklists.order.verdict.${given.name}`)}
        />
      </Row>
    ) : (
      <Text variant="prose" color="muted">
        {t('checklists.order.unanswered')}
      </Text>
    );
  }
  return (
    <Row role="radiogroup" aria-label={label} align="stretch">
      {VERDICTS.map(({ name, passes, icon, ...verdict }) => {
        const chosen = value === passes;
        const tone = chosen ? verdict.tone : 'neutral';
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={chosen}
            onPress={passes ? onPass : onFail}
            style={[
              fieldBox.box,
              styles.verdict,
              chosen && { backgroundColor: tones[tone].fill, borderColor: tones[tone].text },
            ]}
          >
            <Icon icon={icon} tone={tone} size={18} />
            <Text variant="label" tone={tone}>
              {t(`checklists.order.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  verdict: { flex: 1, minHeight: sizes.target, justifyContent: 'center' },
});
