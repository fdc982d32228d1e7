"""The pinyin of names."""

import os
import re
from functools import lru_cache

# pypinyin reads these when it is imported. Its phrase dictionary takes 45 MB in each process.
os.environ["PYPINYIN_NO_PHRASES"] = "true"
os.environ["PYPINYIN_NO_DICT_COPY"] = "true"

from pypinyin import lazy_pinyin, load_phrases_dict, pinyin
from pypinyin.constants import Style

HAN_CHARACTER_PATTERN = re.compile("[\u3400-\u9fff]")
MAX_CACHED_CHARACTERS = 2048

# Words of the trade and of addresses in which a character lacks its most common reading.
PHRASE_READINGS = {
    "空调": "kong tiao",
    "调节": "tiao jie",
    "调试": "tiao shi",
    "调色": "tiao se",
    "给水": "ji shui",
    "给排水": "ji pai shui",
    "弹线": "tan xian",
    "弹性": "tan xing",
    "弹簧": "tan huang",
    "长度": "chang du",
    "长条": "chang tiao",
    "加长": "jia chang",
    "延长": "yan chang",
    "长江": "chang jiang",
    "长城": "chang cheng",
    "长安": "chang an",
    "长沙": "chang sha",
    "重庆": "chong qing",
    "重做": "chong zuo",
    "厦门": "xia men",
    "成都": "cheng du",
    "花都": "hua du",
    "名都": "ming du",
    "都市": "du shi",
    "银行": "yin hang",
    "商行": "shang hang",
    "音乐": "yin yue",
    "朝阳": "chao yang",
    "尉迟": "yu chi",
}
load_phrases_dict(
    {
        phrase: [[syllable] for syllable in reading.split()]
        for phrase, reading in PHRASE_READINGS.items()
    }
)


def get_pinyin_terms(name: str) -> list[str]:
    """Return the pinyin and initials of `name`, with every reading of its first character.

    A surname such as 曾 or 单 is not read as the same character is in ordinary words.
    """
    if not HAN_CHARACTER_PATTERN.search(name):
        return []
    syllables = lazy_pinyin(name)
    first_readings = syllables[:1]
    if HAN_CHARACTER_PATTERN.match(name):
        first_readings = _list_readings(name[0])
    terms = []
    for first_reading in first_readings:
        reading = [first_reading, *syllables[1:]]
        terms += ["".join(reading), "".join(syllable[0] for syllable in reading)]
    return terms


@lru_cache(MAX_CACHED_CHARACTERS)
def _list_readings(character: str) -> list[str]:
    return pinyin(character, style=Style.NORMAL, heteronym=True)[0]
