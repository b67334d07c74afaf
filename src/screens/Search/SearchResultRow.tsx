import type { SearchResult } from '@wortfarbe/dictionary';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryRow } from '../../components/EntryRow';
import { useDescribeForm } from '../../hooks/useDescribeForm';

/** Shows why `result` matched. */
export const SearchResultRow = memo(function SearchResultRow({
  result,
}: {
  result: SearchResult;
}): ReactElement {
  const { t } = useTranslation();
  const describeForm = useDescribeForm();
  const { match } = result;
  switch (match.kind) {
    case 'lemma':
      return <EntryRow entry={result} lemmaRange={match.range} />;
    case 'translation':
      return <EntryRow entry={result} matchedTranslation={match} />;
    case 'form':
      return (
        <EntryRow
          entry={result}
          formKey={match.formKey}
          note={t('search.formOf', {
            form: match.form,
            description: describeForm(match.formKey),
            lemma: result.lemma,
          })}
        />
      );
    case 'filter':
      return <EntryRow entry={result} />;
  }
});
