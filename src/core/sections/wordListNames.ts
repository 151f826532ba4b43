const names = (...lists: string[]) => lists.join(", ").split(", ");

/**
 * What people call a word list's columns, by what they hold. Of two names for
 * the key or the category, the earlier wins. In a name of several words, such
 * as "example translation", the earlier kind does.
 */
export const COLUMN_NAMES = {
  id: names("id, guid, uuid, notetype"),
  number: names(
    "#, №, nr, num, lp, number, index, rank, frequency, numero, nummer, 序号, 番号",
  ),
  example: names(
    "example, sentence, context, usage, ejemplo, frase, oracion, contexto",
    "beispiel, beispielsatz, exemple, esempio, exemplo, przyklad, пример, 例句, 例文, 예문",
  ),
  note: names(
    "note, comment, remark, hint, nota, comentario, notiz, 备注, 備考",
  ),
  grammar: names(
    "pos, part of speech, type, class, gender, article, plural, tipo, genero",
    "articulo, categoria gramatical, wortart, artikel, 词性, 詞性, 品詞, 품사",
  ),
  level: names("level, difficulty, nivel, dificultad, niveau"),
  related: names("synonym, antonym, sinonimo, antonimo"),
  media: names("audio, image, picture, link, url, imagen, enlace"),
  reading: names(
    "reading, pronunciation, transcription, transliteration, romanization, phonetic, ipa",
    "pinyin, romaji, kana, hiragana, furigana, lectura, pronunciacion, transcripcion",
    "aussprache, транскрипция, 拼音, 音标, 音標, 読み, 발음",
  ),
  tags: names("tag, label, hashtag, etiqueta"),
  category: names(
    "category, categories, deck, categoria, mazo, lesson, leccion, topic, tema, unit, unidad",
    "chapter, capitulo, theme, group, grupo, kategorie, lektion, thema, categorie, lecon",
    "kategoria, категория, тема, урок, 分类, 分類",
  ),
  value: names(
    "value, meaning, definition, translation, back, answer, description, explanation, gloss",
    "valor, significado, definicion, traduccion, reverso, dorso, respuesta, descripcion",
    "bedeutung, ubersetzung, antwort, traduction, traduzione, significato, traducao",
    "znaczenie, tlumaczenie, перевод, значение, 释义, 意思, 翻译, 翻譯, 意味, 뜻, 의미",
  ),
  key: names(
    "key, word, term, expression, headword, vocabulary, vocab, keyword, front, question, phrase",
    "clave, palabra, termino, expresion, vocabulario, anverso, frente, pregunta",
    "wort, begriff, vokabel, frage, mot, parola, palavra, slowo, слово, 单词, 單字, 単語, 단어",
  ),
};

/** Names of languages, by their code, beside the English one and their own. */
export const OTHER_LANGUAGE_NAMES = {
  en: names(
    "en, eng, ingles, englisch, anglais, inglese, angielski, английский, 英文, 英语, 英語, 영어",
  ),
  es: names("es, castellano, spanisch, espagnol"),
  de: names("de, aleman, allemand, niemiecki, немецкий"),
  fr: names("fr, frances, franzosisch"),
  it: names("italienisch"),
  la: names("latein"),
  ru: names("ru, ruso, russisch"),
  pl: names("pl"),
  pt: names("pt"),
  fa: names("farsi"),
  zh: names(
    "zh, chino, mandarin, cantonese, hanzi, simplified, traditional, 汉字",
  ),
  ja: names("japones, kanji, 漢字"),
  ko: names("coreano, hangul"),
};
