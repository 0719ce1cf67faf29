import {AppText, ChoiceTile, Row} from '../../components';

export const scaleWords = {
  pain: ['No pain', 'Mild', 'Medium', 'Bad', 'Worst pain'],
  effort: ['No effort', 'Easy', 'Medium', 'Hard', 'Hardest'],
};

export type Scale = keyof typeof scaleWords;

export const scoreWord = (scale: Scale, score: number) => scaleWords[scale][Math.ceil(score / 3)]!;

interface Props {
  scale: Scale;
  /** Null is "Not sure". Undefined is not answered yet. */
  value: number | null | undefined;
  onChange(score: number | null): void;
}

/** 0 to 10 as large tiles, because a slider needs a steady hand. */
export const ScoreScale = ({scale, value, onChange}: Props) => (
  <Row spread gap="s" role="radiogroup" aria-label={scale}>
    {Array.from({length: 11}, (_, score) => (
      <ChoiceTile
        key={score}
        name={`${score}, ${scoreWord(scale, score)}`}
        basis={score % 10 === 0 ? '100%' : '30%'}
        chosen={score === value}
        onPress={() => onChange(score)}>
        {ink => (
          <>
            <AppText variant="title" color={ink}>
              {score}
            </AppText>
            <AppText color={ink} maxFontSizeMultiplier={1.25}>
              {scoreWord(scale, score)}
            </AppText>
          </>
        )}
      </ChoiceTile>
    ))}
    <ChoiceTile name="Not sure" basis="100%" chosen={value === null} onPress={() => onChange(null)}>
      {ink => (
        <AppText variant="label" color={ink}>
          Not sure
        </AppText>
      )}
    </ChoiceTile>
  </Row>
);
