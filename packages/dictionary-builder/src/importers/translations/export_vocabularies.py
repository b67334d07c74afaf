"""Writes the wordfreq word list of each language to OUTPUT_DIRECTORY/<language>.tsv."""

import argparse
import math
from pathlib import Path

from wordfreq import get_frequency_dict

LANGUAGES = "ar es fa fr hi it ja pl pt ro ru tr uk zh".split()


def write_vocabulary(language: str, output_directory: Path) -> None:
    rows = (
        f"{word}\t{math.log10(frequency) + 9:.2f}\n"
        for word, frequency in get_frequency_dict(language).items()
    )
    output_path = output_directory / f"{language}.tsv"
    output_path.write_text("word\tzipf\n" + "".join(rows), encoding="utf-8")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    output_directory: Path = parser.parse_args().output_directory
    output_directory.mkdir(parents=True, exist_ok=True)
    for language in LANGUAGES:
        write_vocabulary(language, output_directory)


if __name__ == "__main__":
    main()
