package httpapi

import (
	"context"

	"larderly/server/internal/api"
)

// SignUp implements POST /auth/signup.
func (s *Server) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	if err := s.Limiter.CountRequest(ctx, "sign-up", s.RateLimits.SignUp, getClientAddress(ctx)); err != nil {
		return nil, err
	}
	session, err := s.Auth.SignUp(ctx, *request.Body)
	return api.SignUp200JSONResponse(session), err
}

// LogIn implements POST /auth/login.
func (s *Server) LogIn(ctx context.Context, request api.LogInRequestObject) (api.LogInResponseObject, error) {
	if err := s.limitEmail(ctx, "sign-in", s.RateLimits.SignIn, request.Body.Email); err != nil {
		return nil, err
	}
	session, err := s.Auth.LogIn(ctx, *request.Body)
	return api.LogIn200JSONResponse(session), err
}

// LogOut implements POST /auth/logout.
func (s *Server) LogOut(ctx context.Context, _ api.LogOutRequestObject) (api.LogOutResponseObject, error) {
	return api.LogOut204Response{}, s.Auth.LogOut(ctx, getCaller(ctx))
}

// RequestPasswordReset implements POST /auth/password-reset.
func (s *Server) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	if err := s.limitEmail(ctx, "password reset mail", s.RateLimits.PasswordReset, request.Body.Email); err != nil {
		return nil, err
	}
	return api.RequestPasswordReset202Response{}, s.Auth.RequestPasswordReset(ctx, request.Body.Email)
}

// ConfirmPasswordReset implements POST /auth/password-reset/confirm.
func (s *Server) ConfirmPasswordReset(ctx context.Context, request api.ConfirmPasswordResetRequestObject) (api.ConfirmPasswordResetResponseObject, error) {
	if err := s.limitEmail(ctx, "password reset code", s.RateLimits.PasswordReset, request.Body.Email); err != nil {
		return nil, err
	}
	session, err := s.Auth.ConfirmPasswordReset(ctx, *request.Body)
	return api.ConfirmPasswordReset200JSONResponse(session), err
}
