import { renderCardSides } from '@/data/import/anki/renderCardSides';
import { renderCloze } from '@/data/import/cloze';
import { convertHtmlToText } from '@/data/import/convertHtmlToText';

const FIELDS = new Map(
  Object.entries({
    Word: 'gato',
    Meaning: 'cat',
    Blank: '<br> ',
    Reading: '日本[にほん]の 猫[ねこ]',
    Text: 'El {{c1::gato}}',
  }),
);

function renderSides(questionFormat, answerFormat = '') {
  const { front, back } = renderCardSides({ questionFormat, answerFormat }, FIELDS, 0);
  return [front.text, back.text];
}

test.each([
  ['<div>one</div><div>t<b>w</b>o<br><br>three</div>', 'one\ntwo\nthree'],
  ['one\n  two', 'one two'],
  ['<pre>one\ntwo</pre>', 'one\ntwo'],
  ['l&#x27;eau &lt;f&gt;&nbsp;&eacute;', "l'eau <f> é"],
  ['<table><tr><td>yo</td><td>soy</td></tr><tr><td>tú</td><td>eres</td></tr></table>', 'yo soy\ntú eres'],
  ['a<script>if (1 < 2) run()</script><style>b {}</style><!-- c -->', 'a'],
  ['a<span style="display: none"><b>b</b>c</span>d', 'ad'],
  ['<a title="1 > 0">link</a>', 'link'],
  ['<ruby>猫<rp>(</rp><rt>ねこ</rt><rp>)</rp></ruby>', '猫(ねこ)'],
  ['text <b', 'text'],
])('the HTML %j becomes the text %j', (html, expectedText) => {
  expect(convertHtmlToText(html)).toEqual({ text: expectedText, hasMedia: false });
});

test.each([
  ['{{c1::a}} {{c2::b}}', 2, 'a [...]', 'a b'],
  ['{{c1::a::hint}} {{c1::b}}', 1, '[hint] [...]', 'a b'],
  ['{{c1::a {{c2::b}}}}', 1, '[...]', 'a b'],
  ['{{c1::a {{c2::b}}::hint}}', 2, 'a [...]', 'a b'],
  ['{{c1,2::a}} b', 2, '[...] b', 'a b'],
  ['{{c11::a}} {{c1::b}}', 11, '[...] b', 'a b'],
  ['std::{{c1::map}} }}', 1, 'std::[...] }}', 'std::map }}'],
])('the cloze text %j renders for number %d', (text, clozeNumber, question, answer) => {
  expect(renderCloze(text, clozeNumber)).toMatchObject({ question, answer });
});

test.each([
  ['{{ Word }} {{Tags}}{{Deck}}', 'gato'],
  ['{{#Meaning}}a{{#Blank}}b{{/Blank}}c{{/Meaning}}', 'ac'],
  ['{{^Blank}}a{{/Blank}}{{^Word}}b{{#Word}}c{{/Word}}{{/Word}}', 'a'],
  ['{{#c1}}a{{/c1}}{{#c2}}b{{/c2}}', 'a'],
  ['{{Word}}{{tts es_ES voices=Any:Word}}', 'gato'],
  ['{{Word}}{{hint:Meaning}}', 'gato'],
  ['{{kanji:Reading}}', '日本の猫'],
  ['{{text:kana:Reading}}', 'にほんのねこ'],
  ['{{furigana:Reading}}', '日本(にほん)の猫(ねこ)'],
])('the question template %j renders as %j', (questionFormat, expectedFront) => {
  expect(renderSides(questionFormat)[0]).toBe(expectedFront);
});

test('a typed answer appears only on the back, without the repeated question', () => {
  expect(renderSides('{{Word}}{{type:Meaning}}', '{{Word}}<hr id=answer>{{type:Meaning}}')).toEqual([
    'gato',
    'cat',
  ]);
});

test('a typed answer that only the question template names appears through FrontSide', () => {
  expect(renderSides('{{Word}}{{type:Meaning}}', '{{FrontSide}}')).toEqual(['gato', 'cat']);
});

test('a typed cloze answer is not repeated', () => {
  const format = '{{cloze:Text}}{{type:cloze:Text}}';

  expect(renderSides(format, format)).toEqual(['El [...]', 'El gato']);
});
