package httpapi

import (
	"context"

	"larderly/server/internal/api"
)

// CreateHousehold implements POST /households.
func (s *Server) CreateHousehold(ctx context.Context, request api.CreateHouseholdRequestObject) (api.CreateHouseholdResponseObject, error) {
	household, err := s.Households.Create(ctx, getCaller(ctx), *request.Body)
	return api.CreateHousehold200JSONResponse(household), err
}

// JoinHousehold implements POST /households/join.
func (s *Server) JoinHousehold(ctx context.Context, request api.JoinHouseholdRequestObject) (api.JoinHouseholdResponseObject, error) {
	if err := s.Limiter.CountRequest(ctx, "invite code", s.RateLimits.InviteCode, getClientAddress(ctx), getCaller(ctx).UserID.String()); err != nil {
		return nil, err
	}
	household, err := s.Households.Join(ctx, getCaller(ctx), request.Body.InviteCode)
	return api.JoinHousehold200JSONResponse(household), err
}

// UpdateHousehold implements PUT /household.
func (s *Server) UpdateHousehold(ctx context.Context, request api.UpdateHouseholdRequestObject) (api.UpdateHouseholdResponseObject, error) {
	household, err := s.Households.UpdateSettings(ctx, getCaller(ctx), *request.Body)
	return api.UpdateHousehold200JSONResponse(household), err
}

// UpdateStaples implements PUT /household/staples.
func (s *Server) UpdateStaples(ctx context.Context, request api.UpdateStaplesRequestObject) (api.UpdateStaplesResponseObject, error) {
	household, err := s.Households.UpdateStaples(ctx, getCaller(ctx), request.Body.Staples)
	return api.UpdateStaples200JSONResponse(household), err
}

// RotateInviteCode implements POST /household/invite-code.
func (s *Server) RotateInviteCode(ctx context.Context, _ api.RotateInviteCodeRequestObject) (api.RotateInviteCodeResponseObject, error) {
	household, err := s.Households.RotateInviteCode(ctx, getCaller(ctx))
	return api.RotateInviteCode200JSONResponse(household), err
}

// SendInvitation implements POST /household/invitations.
func (s *Server) SendInvitation(ctx context.Context, request api.SendInvitationRequestObject) (api.SendInvitationResponseObject, error) {
	if err := s.limitCaller(ctx, "invite mail", s.RateLimits.InviteMail); err != nil {
		return nil, err
	}
	return api.SendInvitation202Response{}, s.Households.SendInvitation(ctx, getCaller(ctx), request.Body.Email)
}

// RemoveMember implements DELETE /household/members/{id}.
func (s *Server) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	household, err := s.Households.RemoveMember(ctx, getCaller(ctx), request.RecordID)
	return api.RemoveMember200JSONResponse(household), err
}

// TransferOwnership implements PUT /household/owner.
func (s *Server) TransferOwnership(ctx context.Context, request api.TransferOwnershipRequestObject) (api.TransferOwnershipResponseObject, error) {
	household, err := s.Households.TransferOwnership(ctx, getCaller(ctx), request.Body.UserID)
	return api.TransferOwnership200JSONResponse(household), err
}

// LeaveHousehold implements POST /household/leave.
func (s *Server) LeaveHousehold(ctx context.Context, _ api.LeaveHouseholdRequestObject) (api.LeaveHouseholdResponseObject, error) {
	return api.LeaveHousehold204Response{}, s.Households.Leave(ctx, getCaller(ctx))
}
