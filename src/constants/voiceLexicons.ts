import type { Language } from '../types/settings';

/** The words that voice matching knows in one language. Each string is a list separated by white space. */
export interface VoiceLexicon {
  /** The numbers from 0 upwards, without gaps. A slash separates the spellings of one number. */
  smallNumbers: string;
  /** 20, 30 and so on to 100. */
  tens: string;
  /** Returns the spelling of a number from 21 to 99. */
  spellCompound(tens: string, unit: string): string;
  /** Whole words that have an opposite or negate a phrase. */
  contrastWords: string;
  /** The same for the beginnings of words: stems, and prefixes such as "un". */
  contrastPrefixes: string;
  launchVerbs: string;
  /** Launch verbs that follow the app's name. */
  trailingLaunchVerbs?: string;
}

export const VOICE_LEXICONS: Record<Language, VoiceLexicon> = {
  en: {
    smallNumbers: `zero one two three four five six seven eight nine ten eleven twelve thirteen
      fourteen fifteen sixteen seventeen eighteen nineteen`,
    tens: 'twenty thirty forty fifty sixty seventy eighty ninety hundred/one-hundred/a-hundred',
    spellCompound: (tens, unit) => `${tens} ${unit}`,
    contrastWords: `on off in out up down no not dont never all none more less top bottom above below
      before after first second third last front back add end plus minus raise lower higher new old`,
    contrastPrefixes: `un de dis non start stop begin play pause resume open close show hide join leave
      enabl increas import export input output upload download includ exclud indent outdent left right
      next prev forward backward min max fast slow loud quiet bigg small larg light dark zoomin zoomout`,
    launchVerbs: 'launch open',
  },
  es: {
    smallNumbers: `cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince
      dieciséis diecisiete dieciocho diecinueve veinte veintiuno veintidós veintitrés veinticuatro
      veinticinco veintiséis veintisiete veintiocho veintinueve`,
    tens: 'veinte treinta cuarenta cincuenta sesenta setenta ochenta noventa cien',
    spellCompound: (tens, unit) => `${tens} y ${unit}`,
    contrastWords:
      'no sin con nunca todo nada más menos arriba abajo antes atrás adelante para parar',
    contrastPrefixes: `des react activ silenci inici empez empiez deten termin reproduc paus reanud abr cerr
      cierr mostr muestr ocult encend enciend apag sub baj aument disminu reduc ampli acerc alej entr sal
      añad quit izquierd derech siguient anterior superior inferior primer segund tercer últim avanz retroced rehac`,
    launchVerbs: 'abre abrir lanza lanzar ejecuta ejecutar',
  },
  de: {
    smallNumbers: `null eins zwei/zwo drei vier fünf sechs sieben acht neun zehn elf zwölf dreizehn
      vierzehn fünfzehn sechzehn siebzehn achtzehn neunzehn`,
    tens: 'zwanzig dreißig vierzig fünfzig sechzig siebzig achtzig neunzig hundert/einhundert',
    spellCompound: (tens, unit) =>
      `${unit === 'eins' ? 'ein' : unit}und${tens}`,
    contrastWords:
      'nicht nie mit ohne alle alles nichts mehr weniger hoch runter oben unten links rechts rein raus',
    contrastPrefixes: `ein aus an ab auf zu ent vor nach rück zurück kein beend öffn schließ stumm laut leis
      vergrößer verkleiner größer kleiner erhöh verringer heller dunkler nächst erst zweit dritt letzt`,
    launchVerbs: 'öffne öffnen starte',
    trailingLaunchVerbs: 'öffnen',
  },
  ar: {
    smallNumbers: `صفر واحد/واحدة اثنان/اثنين ثلاثة/ثلاث أربعة/أربع خمسة/خمس ستة/ست سبعة/سبع ثمانية/ثمان
      تسعة/تسع عشرة/عشر أحد-عشر اثنا-عشر/اثني-عشر ثلاثة-عشر أربعة-عشر خمسة-عشر ستة-عشر سبعة-عشر
      ثمانية-عشر تسعة-عشر`,
    tens: `عشرون/عشرين ثلاثون/ثلاثين أربعون/أربعين خمسون/خمسين ستون/ستين سبعون/سبعين ثمانون/ثمانين
      تسعون/تسعين مئة/مائة`,
    spellCompound: (tens, unit) => `${unit} و${tens}`,
    contrastWords: 'لا بدون مع غير عدم فك فوق تحت قبل بعد',
    contrastPrefixes: `إلغ ابدأ بدء أوقف إيقاف وقف إنهاء شغل تشغيل أطف افتح فتح أغلق إغلاق أظهر إظهار أخف
      ارفع رفع اخفض خفض كبر تكبير صغر تصغير تفعيل تعطيل استيراد تصدير تراجع إعادة أعلى أسفل يمين يسار
      تالي سابق أول ثاني ثالث أخير دخول خروج`,
    launchVerbs: 'افتح فتح شغل تشغيل',
  },
};

/** Arabic recognition writes the names of apps in Arabic letters, which no app on the computer has. */
export const SPOKEN_APP_NAMES: Record<string, string> = {
  Calculator: 'الحاسبة',
  Calendar: 'التقويم',
  Chrome: 'كروم',
  Discord: 'ديسكورد',
  Excel: 'إكسل',
  Figma: 'فيجما',
  Finder: 'فايندر',
  Firefox: 'فايرفوكس',
  Mail: 'البريد',
  Messages: 'الرسائل',
  Music: 'الموسيقى',
  Notes: 'الملاحظات',
  Photos: 'الصور',
  Photoshop: 'فوتوشوب',
  PowerPoint: 'باوربوينت',
  Premiere: 'بريمير',
  Safari: 'سفاري',
  Slack: 'سلاك',
  Spotify: 'سبوتيفاي',
  Teams: 'تيمز',
  Telegram: 'تيليجرام',
  WhatsApp: 'واتساب',
  Word: 'وورد',
  Zoom: 'زوم',
};

/** How the name of a mute command starts, in every language, because a label can be in any of them. */
export const MUTE_VERBS = [
  { mute: 'Mute', unmute: 'Unmute' },
  { mute: 'Silenciar', unmute: 'Reactivar' },
  { mute: 'Stumm', unmute: 'Ton an' },
  { mute: 'Ton aus', unmute: 'Ton an' },
  { mute: 'كتم', unmute: 'إلغاء كتم' },
];
