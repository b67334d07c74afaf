import type { QuizNoun } from '@wortfarbe/dictionary';
import { ARTICLE_BY_GENDER, GENDERS, type Gender } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { DirectionView } from '../../components/DirectionView';
import { Icon } from '../../components/Icon';
import { GermanText } from '../../components/Text';
import type { QuizAnswer } from '../../quiz/types';
import {
  createStyles,
  fontSizes,
  opacities,
  radii,
  sizes,
  spacing,
  useTextScale,
  useTheme,
} from '../../theme';
import { fitFontSize } from '../../utils/textWidth';

const LABEL_SIZE = fontSizes.heading + spacing.xs;
/** The row's padding and gaps. */
const ROW_INSETS = 2 * spacing.lg + 2 * spacing.sm;

type ButtonState = 'open' | 'correct' | 'wrong' | 'unchosen';

interface AnswerButtonsProps {
  noun: QuizNoun;
  answer: QuizAnswer | undefined;
  isLocked: boolean;
  onPress: (gender: Gender) => void;
}

function getButtonState(
  gender: Gender,
  noun: QuizNoun,
  answer: QuizAnswer | undefined,
): ButtonState {
  if (!answer) {
    return 'open';
  }
  if (noun.genders.includes(gender)) {
    return 'correct';
  }
  return answer.chosen === gender ? 'wrong' : 'unchosen';
}

function AnswerButton({
  gender,
  noun,
  answer,
  isLocked,
  onPress,
}: AnswerButtonsProps & { gender: Gender }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale, columnWidth } = useTextScale();
  const fontSize = fitFontSize({
    text: Object.values(ARTICLE_BY_GENDER).join(' '),
    typeface: 'serif',
    availableWidth: (columnWidth - ROW_INSETS) / GENDERS.length - spacing.sm,
    minSize: LABEL_SIZE,
    maxSize: LABEL_SIZE * fontScale,
  });
  // An enlarged label leaves no room for the icon beside it.
  const isEnlarged = fontScale > 1;
  const article = ARTICLE_BY_GENDER[gender];
  const fill = colors.genderFill[gender];
  const outline = { borderColor: colors.genderText[gender] };
  const appearances = {
    open: { label: article, color: gender, icon: null, style: [styles.open, outline] },
    correct: {
      label: t('quiz.correctAnswer', { article }),
      color: 'onGenderFill',
      icon: 'check',
      style: { backgroundColor: fill, borderColor: fill },
    },
    wrong: {
      label: t('quiz.wrongAnswer', { article }),
      color: gender,
      icon: 'x',
      style: [styles.wrong, outline],
    },
    unchosen: { label: article, color: 'textMuted', icon: null, style: styles.unchosen },
  } as const;
  const { label, color, icon, style } = appearances[getButtonState(gender, noun, answer)];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isLocked}
      onPress={() => onPress(gender)}
      style={({ pressed }) => [
        styles.button,
        isEnlarged && styles.enlarged,
        ...[style].flat(),
        pressed && styles.pressed,
      ]}
    >
      {icon && (
        <View style={isEnlarged && styles.iconAbove}>
          <Icon name={icon} color={color} />
        </View>
      )}
      <GermanText size={fontSize} hasFixedSize weight="medium" color={color}>
        {article}
      </GermanText>
    </Pressable>
  );
}

/** Always in the order der, die, das, also in a right-to-left layout. */
export function AnswerButtons(props: AnswerButtonsProps): ReactElement {
  return (
    <DirectionView direction="ltr" style={useStyles().row}>
      {GENDERS.map((gender) => (
        <AnswerButton key={gender} gender={gender} {...props} />
      ))}
    </DirectionView>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  button: {
    flex: 1,
    height: sizes.answerButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    borderWidth: sizes.strongBorder,
  },
  enlarged: { height: sizes.answerButton + spacing.md, paddingTop: spacing.sm },
  iconAbove: { position: 'absolute', top: spacing.xs, start: 0, end: 0, alignItems: 'center' },
  open: { backgroundColor: colors.surface },
  wrong: { borderStyle: 'dashed' },
  unchosen: { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant },
  pressed: { opacity: opacities.pressed },
}));
