"""Export German Zipf frequencies by exact spelling as TSV on standard output.

wordfreq folds letter case and ß. Each folded frequency is divided among its spellings in the
proportions of spaCy's case-sensitive table. The row `*<folded>` applies to any other spelling.
Requires the packages wordfreq and spacy-lookups-data.
"""

import gzip
import json
import math
from collections import defaultdict
from importlib.resources import files

from wordfreq import get_frequency_dict

FUNCTION_WORD_PROBABILITY = math.exp(-7.5)
FUNCTION_WORD_CAPITALISATION_RATE = 0.5
CONTENT_WORD_CAPITALISATION_RATE = 0.05
MINIMUM_RETAINED_SHARE = 0.02


def read_spelling_probabilities() -> dict[str, float]:
    path = files("spacy_lookups_data") / "data" / "de_lexeme_prob.json.gz"
    log_probabilities = json.loads(gzip.decompress(path.read_bytes()))
    return {word: math.exp(value) for word, value in log_probabilities.items()}


def discount_sentence_starts(word: str, probabilities: dict[str, float]) -> float:
    """Subtract from a capitalised word the expected sentence-initial uses of its lowercase form."""
    probability = probabilities[word]
    if word == word.lower():
        return probability
    lowercase_probability = probabilities.get(word.lower(), 0.0)
    rate = (
        FUNCTION_WORD_CAPITALISATION_RATE
        if lowercase_probability > FUNCTION_WORD_PROBABILITY
        else CONTENT_WORD_CAPITALISATION_RATE
    )
    return max(probability - rate * lowercase_probability, MINIMUM_RETAINED_SHARE * probability)


def print_row(word: str, frequency: float) -> None:
    print(f"{word}\t{max(math.log10(frequency) + 9, 0):.2f}")


def main() -> None:
    probabilities = read_spelling_probabilities()
    unseen_probability = min(probabilities.values())
    frequencies = get_frequency_dict("de", "large")
    weights_by_folded_word: dict[str, dict[str, float]] = defaultdict(dict)
    print("word\tzipf")
    for word, probability in probabilities.items():
        if word.isalpha():
            weight = discount_sentence_starts(word, probabilities)
            weights_by_folded_word[word.casefold()][word] = weight
        elif all(part.isalpha() for part in word.split("-")):
            # wordfreq splits words at hyphens.
            print_row(word, probability)
    for folded_word, frequency in frequencies.items():
        if folded_word.isalpha():
            weights = {**weights_by_folded_word[folded_word], f"*{folded_word}": unseen_probability}
            total_weight = sum(weights.values())
            for word, weight in weights.items():
                print_row(word, frequency * weight / total_weight)


if __name__ == "__main__":
    main()
