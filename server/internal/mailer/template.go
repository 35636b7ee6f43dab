package mailer

import "golang.org/x/text/language"

// messageTemplate holds two format strings that each take the code.
type messageTemplate struct {
	subject string
	body    string
}

var templatesByLanguage = map[string]messageTemplate{
	"en": {
		subject: "%s is your Mac Control Pad code",
		body: "Enter this code in Mac Control Pad to sign in:\n\n%s\n\n" +
			"It works once, for 10 minutes. If you did not ask for it, ignore this message.\n",
	},
	"es": {
		subject: "%s es tu código de Mac Control Pad",
		body: "Introduce este código en Mac Control Pad para iniciar sesión:\n\n%s\n\n" +
			"Sirve una sola vez, durante 10 minutos. Si no lo has pedido, ignora este mensaje.\n",
	},
	"de": {
		subject: "%s ist dein Code für Mac Control Pad",
		body: "Gib diesen Code in Mac Control Pad ein, um dich anzumelden:\n\n%s\n\n" +
			"Er gilt einmal und 10 Minuten lang. Wenn du ihn nicht angefordert hast, ignoriere diese Nachricht.\n",
	},
	"ar": {
		subject: "رمزك في Mac Control Pad هو %s",
		body: "أدخل هذا الرمز في Mac Control Pad لتسجيل الدخول:\n\n%s\n\n" +
			"يصلح لمرة واحدة ولمدة 10 دقائق. إن لم تطلبه فتجاهل هذه الرسالة.\n",
	},
}

func selectTemplate(languageTag string) messageTemplate {
	base, _ := language.Make(languageTag).Base()
	if template, isSupported := templatesByLanguage[base.String()]; isSupported {
		return template
	}
	return templatesByLanguage["en"]
}
