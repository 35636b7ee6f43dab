package test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/stretchr/testify/require"

	"maccontrolpad/server/internal/api"
	"maccontrolpad/server/internal/httpapi"
)

// succeeded is the error code of a reply that is no failure.
const succeeded api.ErrorCode = ""

var loadContract = sync.OnceValues(httpapi.LoadContract)

type reply struct {
	status  int
	header  http.Header
	body    []byte
	failure api.Error
}

func decodeBody[Body any](s *testServer, received reply) Body {
	s.t.Helper()
	require.Equal(s.t, http.StatusOK, received.status, string(received.body))
	var body Body
	require.NoError(s.t, json.Unmarshal(received.body, &body))
	return body
}

func (s *testServer) createRequest(method, path string, body any) *http.Request {
	var encoded bytes.Buffer
	if body != nil {
		require.NoError(s.t, json.NewEncoder(&encoded).Encode(body))
	}
	request, err := http.NewRequest(method, "http://"+s.address+path, &encoded)
	require.NoError(s.t, err)
	request.Header.Set("Content-Type", "application/json")
	return request
}

func (s *testServer) sendUnchecked(request *http.Request) reply {
	response, err := s.client.Do(request)
	require.NoError(s.t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(s.t, err)
	return reply{status: response.StatusCode, header: response.Header, body: body}
}

// sendRequest fails the test unless openapi.yaml declares the reply's status and body.
func (s *testServer) sendRequest(request *http.Request) reply {
	s.t.Helper()
	received := s.sendUnchecked(request)
	contract, err := loadContract()
	require.NoError(s.t, err)
	route := &routers.Route{Spec: contract, Operation: contract.Paths.Find(request.URL.Path).GetOperation(request.Method)}
	require.NoError(s.t, openapi3filter.ValidateResponse(s.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 received.status,
		Header:                 received.header,
		Body:                   io.NopCloser(bytes.NewReader(received.body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}))
	if received.status >= http.StatusBadRequest {
		require.NoError(s.t, json.Unmarshal(received.body, &received.failure))
	}
	return received
}

func (s *testServer) sendGet(path string) reply {
	return s.sendRequest(s.createRequest(http.MethodGet, path, nil))
}

func (s *testServer) sendPost(path string, body any) reply {
	return s.sendRequest(s.createRequest(http.MethodPost, path, body))
}

func (s *testServer) requestCode(email string) reply {
	return s.sendPost("/auth/code", api.CodeRequest{Email: email})
}

// receiveCode requests a code and reads it from the e-mail.
func (s *testServer) receiveCode(email string) string {
	s.t.Helper()
	require.Equal(s.t, succeeded, s.requestCode(email).failure.Code)
	return s.inbox.ListMessages()[0].Code
}

func (s *testServer) submitCode(email, code, deviceID string) reply {
	return s.sendPost("/auth/verify", api.SignInRequest{Email: email, Code: code, DeviceID: deviceID, DeviceName: "Name of " + deviceID})
}

func (s *testServer) expireRateLimits() {
	s.executeSQL(`UPDATE rate_limits SET expires_at = now()`)
}

func (s *testServer) signIn(email, deviceID string) device {
	s.t.Helper()
	session := decodeBody[api.Session](s, s.submitCode(email, s.receiveCode(email), deviceID))
	return device{server: s, id: deviceID, email: email, token: session.Token}
}

// signInWithPro returns devices that each hold a slot of Ana's account, whose purchase is "order-1".
func (s *testServer) signInWithPro(deviceIDs ...string) []device {
	s.t.Helper()
	var devices []device
	for _, deviceID := range deviceIDs {
		signedIn := s.signIn(anaEmail, deviceID)
		require.Equal(s.t, succeeded, signedIn.verifyReceipt("dev:order-1").failure.Code)
		devices = append(devices, signedIn)
	}
	return devices
}

type device struct {
	server *testServer
	id     string
	email  string
	token  string
}

func (d device) createRequest(method, path string, body any) *http.Request {
	request := d.server.createRequest(method, path, body)
	request.Header.Set("Authorization", "Bearer "+d.token)
	return request
}

func (d device) createVerifyRequest(receipt string) *http.Request {
	return d.createRequest(http.MethodPost, "/entitlement/verify", api.EntitlementRequest{Email: d.email, DeviceID: d.id, PurchaseReceipt: receipt})
}

func (d device) verifyReceipt(receipt string) reply {
	return d.server.sendRequest(d.createVerifyRequest(receipt))
}

func (d device) verifyEntitlement() reply {
	return d.verifyReceipt("")
}

func (d device) getEntitlement() api.Entitlement {
	d.server.t.Helper()
	return decodeBody[api.Entitlement](d.server, d.verifyEntitlement())
}

func (d device) releaseDevice(deviceID string) reply {
	return d.server.sendRequest(d.createRequest(http.MethodPost, "/devices/release", api.ReleaseRequest{DeviceID: deviceID}))
}

func (d device) deleteAccount() reply {
	return d.server.sendRequest(d.createRequest(http.MethodDelete, "/account", nil))
}

// sendConcurrently sends requestCount requests at once, and counts their replies by error code.
func sendConcurrently(requestCount int, send func(index int) reply) map[api.ErrorCode]int {
	replies := make([]reply, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { replies[index] = send(index) })
	}
	group.Wait()
	counts := map[api.ErrorCode]int{}
	for _, received := range replies {
		counts[received.failure.Code]++
	}
	return counts
}

func listDeviceIDs(slots []api.Slot) []string {
	var deviceIDs []string
	for _, slot := range slots {
		deviceIDs = append(deviceIDs, slot.DeviceID)
	}
	return deviceIDs
}
