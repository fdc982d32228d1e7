from dataclasses import dataclass

from mortise.core.localization import Language


@dataclass(frozen=True)
class Label:
    """A fixed text of a document, notification or mail, in both languages."""

    english: str
    chinese: str

    def format(self, **values: "Content | int") -> "Label":
        """Fill each `{name}` placeholder. A `Label` value is translated."""
        return Label(*(self._fill(language, values) for language in _LANGUAGES))

    def translate(self, language: Language) -> str:
        return self.chinese if language == Language.CHINESE else self.english

    def _fill(self, language: Language, values: "dict[str, Content | int]") -> str:
        texts = {
            name: value.translate(language) if isinstance(value, Label) else value
            for name, value in values.items()
        }
        return self.translate(language).format(**texts)


Content = str | Label

_LANGUAGES = (Language.ENGLISH, Language.CHINESE)


def translate_content(content: Content, language: Language) -> str:
    return content.translate(language) if isinstance(content, Label) else content
