import { joinSegments, type MarkedForm, type MarkedForms } from '@wortfarbe/german-grammar';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { renderFormSpans } from '../../../components/forms/renderFormSpans';
import { PlayButton } from '../../../components/PlayButton';
import { GermanText } from '../../../components/Text';
import { spacing, useTextScale } from '../../../theme';

const PRINCIPAL_FORM_KEYS = ['present.er', 'preterite.er', 'perfect.er'];

function preventLineBreaks(form: MarkedForm): MarkedForm {
  return form.map((segment) => ({ ...segment, text: segment.text.replaceAll(' ', '\u00a0') }));
}

/** "steht auf · stand auf · ist aufgestanden". */
export function PrincipalParts({ forms }: { forms: MarkedForms }): ReactElement {
  const { isStacked } = useTextScale();
  const principalForms = PRINCIPAL_FORM_KEYS.flatMap(
    (formKey) => forms[formKey]?.slice(0, 1) ?? [],
  );
  return (
    <View style={styles.row}>
      <GermanText size="large" style={styles.text}>
        {principalForms.map((form, index) => (
          <Fragment key={index}>
            {index > 0 && '\u00a0· '}
            {renderFormSpans(isStacked ? form : preventLineBreaks(form))}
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
