package httpapi

import (
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/gin-gonic/gin"

	"marginbook/server/api"
	"marginbook/server/internal/apierror"
	"marginbook/server/internal/records"
)

func (h *handler) PushRecords(c *gin.Context) {
	var request api.PushRequest
	if !bindBody(c, pushBodyLimit, &request) {
		return
	}
	if request.Records == nil {
		abortWithError(c, apierror.New(api.ErrorCodeInvalidRequest, "records must be an array"))
		return
	}
	cursor := records.Cursor{Epoch: getOrZero(request.Epoch), Revision: getOrZero(request.Since)}
	response, err := h.Records.Push(c.Request.Context(), getAccount(c), cursor, request.Records)
	respondWithJSON(c, http.StatusOK, response, err)
}

func (h *handler) PullRecords(c *gin.Context, params api.PullRecordsParams) {
	query, err := parsePageQuery(params)
	if err != nil {
		abortWithError(c, err)
		return
	}
	page, err := h.Records.Pull(c.Request.Context(), getAccount(c), query)
	respondWithJSON(c, http.StatusOK, page, err)
}

func parsePageQuery(params api.PullRecordsParams) (records.PageQuery, error) {
	query := records.PageQuery{
		After:            records.Cursor{Epoch: getOrZero(params.Epoch), Revision: params.Since},
		ExcludedDeviceID: getOrZero(params.DeviceID),
		Limit:            records.MaxBatchSize,
	}
	if params.Limit != nil {
		query.Limit = *params.Limit
	}
	switch {
	case params.Since < 0:
		return query, apierror.New(api.ErrorCodeInvalidRequest, "since must not be negative")
	case query.Limit < 1 || query.Limit > records.MaxBatchSize:
		return query, apierror.New(api.ErrorCodeInvalidRequest, "limit must be from 1 to %d", records.MaxBatchSize)
	case !utf8.ValidString(query.ExcludedDeviceID) || strings.ContainsRune(query.ExcludedDeviceID, 0):
		return query, apierror.New(api.ErrorCodeInvalidRequest, "deviceId must be UTF-8 without U+0000")
	}
	return query, nil
}
