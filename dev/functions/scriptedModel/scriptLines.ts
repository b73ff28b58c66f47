import { getPrimaryLanguage } from '@/domain/languages';
import type { Gloss } from '@/functions/src/ai/prompts/conversationPrompt';

export const LINE_NAMES = [
  'notice',
  'greeting',
  'drink',
  'praise',
  'sugar',
  'weather',
  'plans',
  'station',
] as const;

export type LineName = (typeof LINE_NAMES)[number];

const WORD_PATTERN = /\[(.+?)\|(.+?)\]/g;

/** The same lines in each language, model-written. `[word|gloss]` marks a word with its English gloss. */
const SCRIPTS: Readonly<Record<string, Readonly<Record<LineName, string>>>> = {
  en: {
    notice: '[This|the one here] [text|written words] [is|equals] [scripted|written in advance].',
    greeting: '[Good|pleasant] [morning|early day]!',
    drink:
      '[What|which thing] [do|(question)] [you|the listener] [want|wish] [to|(infinitive)] [drink|swallow liquid]?',
    praise: '[Very|highly] [good|fine] [choice|selection].',
    sugar:
      '[Do|(question)] [you|the listener] [need|require] [sugar|sweetener] [or|alternatively] [milk|dairy drink]?',
    weather: '[The|(article)] [weather|sun and rain] [is|equals] [nice|pleasant] [today|this day].',
    plans:
      '[Where|to which place] [are|(question)] [you|the listener] [going|travelling] [later|afterwards]?',
    station: '[Where|in which place] [is|lies] [the|(article)] [station|train stop]?',
  },
  es: {
    notice: '[Este|this] [texto|text] [sigue|follows] [un|a] [guion|script].',
    greeting: '¡[Buenos|good] [días|days]!',
    drink: '¿[Qué|what] [quieres|you want] [tomar|to drink]?',
    praise: '[Muy|very] [buena|good] [elección|choice].',
    sugar: '¿[Necesitas|you need] [azúcar|sugar] [o|or] [leche|milk]?',
    weather: '[Hoy|today] [hace|it is] [buen|good] [tiempo|weather].',
    plans: '¿[Adónde|where to] [vas|you go] [después|later]?',
    station: '¿[Dónde|where] [está|is] [la|the] [estación|station]?',
  },
  de: {
    notice: '[Dieser|this] [Text|text] [folgt|follows] [einem|a] [Skript|script].',
    greeting: '[Guten|good] [Morgen|morning]!',
    drink: '[Was|what] [möchtest|would like] [du|you] [trinken|to drink]?',
    praise: '[Sehr|very] [gute|good] [Wahl|choice].',
    sugar: '[Brauchst|need] [du|you] [Zucker|sugar] [oder|or] [Milch|milk]?',
    weather: '[Heute|today] [ist|is] [schönes|nice] [Wetter|weather].',
    plans: '[Wohin|where to] [gehst|go] [du|you] [später|later]?',
    station: '[Wo|where] [ist|is] [der|the] [Bahnhof|station]?',
  },
  fr: {
    notice: '[Ce|this] [texte|text] [suit|follows] [un|a] [script|script].',
    greeting: '[Bonjour|good morning] !',
    drink: '[Que|what] [voulez-vous|do you want] [boire|to drink] ?',
    praise: '[Très|very] [bon|good] [choix|choice].',
    sugar: '[Voulez-vous|do you want] [du|some] [sucre|sugar] [ou|or] [du|some] [lait|milk] ?',
    weather: '[Il|it] [fait|is] [beau|nice weather] [aujourd’hui|today].',
    plans: '[Où|where] [allez-vous|are you going] [ensuite|later] ?',
    station: '[Où|where] [est|is] [la|the] [gare|station] ?',
  },
  ja: {
    notice: '[これ|this][は|(topic)][台本|script][です|is]。',
    greeting: '[おはようございます|good morning]！',
    drink: '[何|what][を|(object)][飲みます|drink][か|(question)]？',
    praise: '[とても|very][いい|good][選択|choice][です|is]。',
    sugar: '[砂糖|sugar][か|or][ミルク|milk][は|(topic)][要ります|need][か|(question)]？',
    weather: '[今日|today][は|(topic)][いい|good][天気|weather][です|is]。',
    plans: '[あとで|later][どこ|where][へ|to][行きます|go][か|(question)]？',
    station: '[駅|station][は|(topic)][どこ|where][です|is][か|(question)]？',
  },
  zh: {
    notice: '[这|this][是|is][脚本|script][内容|content]。',
    greeting: '[早上|morning][好|good]！',
    drink: '[你|you][想|want][喝|to drink][什么|what]？',
    praise: '[很|very][好|good][的|(particle)][选择|choice]。',
    sugar: '[你|you][需要|need][糖|sugar][还是|or][牛奶|milk]？',
    weather: '[今天|today][天气|weather][很|very][好|good]。',
    plans: '[你|you][待会儿|later][去|go][哪里|where]？',
    station: '[车站|station][在|is at][哪里|where]？',
  },
  th: {
    notice: '[ข้อความ|text][นี้|this][มา|comes][จาก|from][สคริปต์|script]',
    greeting: '[อรุณสวัสดิ์|good morning]',
    drink: '[คุณ|you][อยาก|want][ดื่ม|to drink][อะไร|what]',
    praise: '[เลือก|choose][ได้|can][ดี|well][มาก|very]',
    sugar: '[คุณ|you][ต้องการ|need][น้ำตาล|sugar][หรือ|or][นม|milk][ไหม|(question)]',
    weather: '[วันนี้|today][อากาศ|weather][ดี|good]',
    plans: '[เดี๋ยว|later][คุณ|you][จะ|will][ไป|go][ไหน|where]',
    station: '[สถานี|station][อยู่|is at][ที่ไหน|where]',
  },
  ar: {
    notice: '[هذا|this] [النص|the text] [مكتوب|written] [مسبقًا|in advance].',
    greeting: '[صباح|morning] [الخير|of goodness]!',
    drink: '[ماذا|what] [تريد|you want] [أن|to] [تشرب|drink]؟',
    praise: '[اختيار|choice] [جيد|good] [جدًا|very].',
    sugar: '[هل|(question)] [تحتاج|you need] [إلى|to] [سكر|sugar] [أو|or] [حليب|milk]؟',
    weather: '[الطقس|the weather] [جميل|nice] [اليوم|today].',
    plans: '[أين|where] [ستذهب|you will go] [لاحقًا|later]؟',
    station: '[أين|where] [المحطة|the station]؟',
  },
};

/** A language without a script gets the English line. */
function getMarkedLine(name: LineName, lang: string): string {
  return (SCRIPTS[getPrimaryLanguage(lang)] ?? SCRIPTS.en)[name];
}

export function getLineText(name: LineName, lang: string): string {
  return getMarkedLine(name, lang).replace(WORD_PATTERN, '$1');
}

export function listLineWords(name: LineName, lang: string): Gloss[] {
  return Array.from(getMarkedLine(name, lang).matchAll(WORD_PATTERN), ([, text, gloss]) => ({ text, gloss }));
}
