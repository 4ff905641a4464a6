package httpapi

import (
	"context"

	"larderly/server/internal/api"
)

// GetAccount implements GET /account.
func (s *Server) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	account, err := s.Accounts.Get(ctx, getCaller(ctx))
	return api.GetAccount200JSONResponse(account), err
}

// UpdateAccount implements PATCH /account.
func (s *Server) UpdateAccount(ctx context.Context, request api.UpdateAccountRequestObject) (api.UpdateAccountResponseObject, error) {
	user, err := s.Accounts.SetDisplayName(ctx, getCaller(ctx), request.Body.DisplayName)
	return api.UpdateAccount200JSONResponse(user), err
}

// ChangePassword implements POST /account/password.
func (s *Server) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	if err := s.limitCaller(ctx, "password check", s.RateLimits.SignIn); err != nil {
		return nil, err
	}
	return api.ChangePassword204Response{}, s.Auth.ChangePassword(ctx, getCaller(ctx), *request.Body)
}

// ExportAccount implements GET /account/export.
func (s *Server) ExportAccount(ctx context.Context, _ api.ExportAccountRequestObject) (api.ExportAccountResponseObject, error) {
	export, err := s.Accounts.Export(ctx, getCaller(ctx))
	return api.ExportAccount200JSONResponse(export), err
}

// DeleteAccount implements POST /account/delete.
func (s *Server) DeleteAccount(ctx context.Context, request api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	if err := s.limitCaller(ctx, "password check", s.RateLimits.SignIn); err != nil {
		return nil, err
	}
	return api.DeleteAccount204Response{}, s.Accounts.Delete(ctx, getCaller(ctx), request.Body.Password)
}
