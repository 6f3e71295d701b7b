import { View } from 'react-native';
import { Card, Notice, type Option, OptionRow, Text } from '../../../components/ui';

interface Props<Value> {
  title: string;
  warning?: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChoose: (value: Value) => void;
}

export function Question<Value>({ title, warning, options, value, onChoose }: Props<Value>) {
  return (
    <Card>
      {!!warning && <Notice tone="warning" message={warning} />}
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      <View role="radiogroup" aria-label={title}>
        {options.map(option => (
          <OptionRow
            key={option.label}
            label={option.label}
            detail={option.detail}
            checked={option.value === value}
            onPress={() => onChoose(option.value)}
          />
        ))}
      </View>
    </Card>
  );
}
