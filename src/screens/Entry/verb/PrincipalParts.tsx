import { joinSegments, type MarkedForms } from '@wortfarbe/german-grammar';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormSpans } from '../../../components/forms/FormSpans';
import { PlayButton } from '../../../components/PlayButton';
import { GermanText } from '../../../components/Text';
import { spacing } from '../../../theme';

const PRINCIPAL_FORM_KEYS = ['present.er', 'preterite.er', 'perfect.er'];

/** "steht auf · stand auf · ist aufgestanden". */
export function PrincipalParts({ forms }: { forms: MarkedForms }): ReactElement {
  const principalForms = PRINCIPAL_FORM_KEYS.flatMap(
    (formKey) => forms[formKey]?.slice(0, 1) ?? [],
  );
  return (
    <View style={styles.row}>
      <GermanText size="large" style={styles.text}>
        {principalForms.map((form, index) => (
          <Fragment key={index}>
            {index > 0 && ' · '}
            <FormSpans form={form} />
          </Fragment>
        ))}
      </GermanText>
      <PlayButton text={principalForms.map(joinSegments).join(', ')} hasBackground={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    marginVertical: -spacing.xs,
  },
  text: { flex: 1 },
});
