package test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"maccontrolpad/server/internal/api"
	"maccontrolpad/server/internal/auth"
)

func createWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestCodeIsMailedInTheRequestedLanguage(t *testing.T) {
	server := startServer(t)

	server.sendPost("/auth/code", api.CodeRequest{Email: anaEmail, Language: "es-MX"})

	message := server.inbox.ListMessages()[0]
	require.Equal(t, anaEmail, message.Recipient)
	require.Equal(t, message.Code+" es tu código de Mac Control Pad", message.Subject)
}

func TestCodeIsStoredAsABcryptHash(t *testing.T) {
	server := startServer(t)

	code := server.receiveCode(anaEmail)

	storedHash := queryValue[string](server, `SELECT convert_from(code_hash, 'UTF8') FROM sign_in_codes`)
	require.NoError(t, bcrypt.CompareHashAndPassword([]byte(storedHash), []byte(code)))
}

func TestCodeWorksOnceAmongConcurrentAttempts(t *testing.T) {
	server := startServer(t)
	code := server.receiveCode(anaEmail)

	actual := sendConcurrently(5, func(int) reply { return server.submitCode(anaEmail, code, "phone") })

	require.Equal(t, map[api.ErrorCode]int{succeeded: 1, api.ErrorCodeCodeExpired: 4}, actual)
}

func TestCodeAllowsFiveAttemptsEvenWhenTheyArriveAtOnce(t *testing.T) {
	server := startServer(t)
	code := server.receiveCode(anaEmail)

	actual := sendConcurrently(30, func(int) reply { return server.submitCode(anaEmail, createWrongCode(code), "phone") })

	require.Equal(t, map[api.ErrorCode]int{api.ErrorCodeWrongCode: 5, api.ErrorCodeCodeExpired: 25}, actual)
	require.Equal(t, api.ErrorCodeCodeExpired, server.submitCode(anaEmail, code, "phone").failure.Code)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := startServer(t)
	for age, expected := range map[string]api.ErrorCode{"9 minutes": succeeded, "10 minutes": api.ErrorCodeCodeExpired} {
		code := server.receiveCode(anaEmail)
		server.executeSQL(`UPDATE sign_in_codes SET expires_at = expires_at - $1::interval`, age)

		require.Equal(t, expected, server.submitCode(anaEmail, code, "phone").failure.Code, age)
	}
}

func TestNewCodeHasItsOwnAttempts(t *testing.T) {
	server := startServer(t)
	wrongCode := createWrongCode(server.receiveCode(anaEmail))
	for range 5 {
		server.submitCode(anaEmail, wrongCode, "phone")
	}

	actual := server.submitCode(anaEmail, server.receiveCode(anaEmail), "phone")

	require.Equal(t, succeeded, actual.failure.Code)
}

func TestCodeWorksOnlyForItsOwnAddress(t *testing.T) {
	server := startServer(t)

	actual := server.submitCode(benEmail, server.receiveCode(anaEmail), "phone")

	require.Equal(t, api.ErrorCodeCodeExpired, actual.failure.Code)
}

func TestAddressesThatDifferInCaseAndSpacesAreOneAccount(t *testing.T) {
	server := startServer(t)
	server.signInWithPro("phone")

	tablet := server.signIn(" Ana@Example.com ", "tablet")

	require.Equal(t, []string{"phone", "tablet"}, listDeviceIDs(tablet.getEntitlement().Slots))
}

func TestRepliesDoNotRevealWhoHasAnAccount(t *testing.T) {
	server := startServer(t)
	server.signInWithPro("phone")
	collectReplies := func(email string) []reply {
		replies := []reply{server.submitCode(email, "123456", "other"), server.requestCode(email)}
		replies = append(replies, server.submitCode(email, createWrongCode(server.inbox.ListMessages()[0].Code), "other"))
		for _, received := range replies {
			received.header.Del("Date")
		}
		return replies
	}

	require.Equal(t, collectReplies("nobody@example.com"), collectReplies(anaEmail))
}

func TestMailOutageIsReported(t *testing.T) {
	server := startServer(t)
	server.inbox.Close()

	require.Equal(t, api.ErrorCodeMailUnavailable, server.requestCode(anaEmail).failure.Code)
}

func TestSigningInAgainEndsTheEarlierSession(t *testing.T) {
	server := startServer(t)
	earlier := server.signIn(anaEmail, "phone")

	server.signIn(anaEmail, "phone")

	require.Equal(t, api.ErrorCodeSessionEnded, earlier.verifyEntitlement().failure.Code)
}

func TestAccountOperationsRequireATokenOfThisServer(t *testing.T) {
	server := startServer(t)
	phone := server.signIn(anaEmail, "phone")
	foreignToken, err := auth.SignToken([]byte("another secret, of another server"), queryValue[string](server, `SELECT session_id FROM devices`))
	require.NoError(t, err)

	for _, token := range []string{"", "not-a-token", foreignToken} {
		phone.token = token

		require.Equal(t, api.ErrorCodeSessionEnded, phone.verifyEntitlement().failure.Code)
		require.Equal(t, api.ErrorCodeSessionEnded, phone.releaseDevice("phone").failure.Code)
		require.Equal(t, api.ErrorCodeSessionEnded, phone.deleteAccount().failure.Code)
	}
}
