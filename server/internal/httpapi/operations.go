package httpapi

import (
	"context"
	"fmt"
	"time"

	"maccontrolpad/server/internal/api"
	"maccontrolpad/server/internal/failure"
	"maccontrolpad/server/internal/ratelimit"
	"maccontrolpad/server/internal/weather"
)

const healthTimeout = 2 * time.Second

// These leave room for many users behind one carrier's address.
var (
	codesPerClient   = ratelimit.Limit{Name: "codesPerClient", MaxCount: 30, Window: time.Hour}
	signInsPerClient = ratelimit.Limit{Name: "signInsPerClient", MaxCount: 100, Window: time.Hour}
	weatherPerClient = ratelimit.Limit{Name: "weatherPerClient", MaxCount: 120, Window: 10 * time.Minute}
)

// GetHealth implements GET /healthz.
func (a *API) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, healthTimeout)
	defer cancel()
	if err := a.Pool.Ping(ctx); err != nil {
		return nil, fmt.Errorf("%w: %w", failure.ErrDatabaseUnavailable, err)
	}
	return api.GetHealth204Response{}, nil
}

// RequestCode implements POST /auth/code.
func (a *API) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	if err := a.Limiter.CountRequest(ctx, getClientNetwork(ctx), codesPerClient); err != nil {
		return nil, err
	}
	return api.RequestCode204Response{}, a.Auth.RequestCode(ctx, *request.Body)
}

// VerifyCode implements POST /auth/verify.
func (a *API) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	if err := a.Limiter.CountRequest(ctx, getClientNetwork(ctx), signInsPerClient); err != nil {
		return nil, err
	}
	session, err := a.Auth.SignIn(ctx, *request.Body)
	return api.VerifyCode200JSONResponse(session), err
}

// VerifyEntitlement implements POST /entitlement/verify.
func (a *API) VerifyEntitlement(ctx context.Context, request api.VerifyEntitlementRequestObject) (api.VerifyEntitlementResponseObject, error) {
	session, err := a.Auth.FindSession(ctx, getBearerToken(ctx))
	if err != nil {
		return nil, err
	}
	entitlement, err := a.Entitlements.VerifyDevice(ctx, session, *request.Body)
	return api.VerifyEntitlement200JSONResponse(entitlement), err
}

// ReleaseDevice implements POST /devices/release.
func (a *API) ReleaseDevice(ctx context.Context, request api.ReleaseDeviceRequestObject) (api.ReleaseDeviceResponseObject, error) {
	session, err := a.Auth.FindSession(ctx, getBearerToken(ctx))
	if err != nil {
		return nil, err
	}
	slots, err := a.Entitlements.ReleaseDevice(ctx, session, request.Body.DeviceID)
	return api.ReleaseDevice200JSONResponse{Slots: slots}, err
}

// DeleteAccount implements DELETE /account.
func (a *API) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	session, err := a.Auth.FindSession(ctx, getBearerToken(ctx))
	if err != nil {
		return nil, err
	}
	return api.DeleteAccount204Response{}, a.Auth.DeleteAccount(ctx, session)
}

// GetWeather implements GET /weather.
func (a *API) GetWeather(ctx context.Context, request api.GetWeatherRequestObject) (api.GetWeatherResponseObject, error) {
	if err := a.Limiter.CountRequest(ctx, getClientNetwork(ctx), weatherPerClient); err != nil {
		return nil, err
	}
	reply, err := a.findWeather(ctx, request.Params)
	return api.GetWeather200JSONResponse(reply), err
}

func (a *API) findWeather(ctx context.Context, query api.GetWeatherParams) (api.Weather, error) {
	switch {
	case query.City == "" && query.Lat != nil && query.Lon != nil:
		return a.Weather.GetByCoordinates(ctx, weather.Coordinates{Latitude: *query.Lat, Longitude: *query.Lon})
	case query.City != "" && query.Lat == nil && query.Lon == nil:
		return a.Weather.GetByCity(ctx, query.City, query.Language)
	default:
		return api.Weather{}, failure.NewInvalidRequest("the query must have either lat and lon, or city")
	}
}
