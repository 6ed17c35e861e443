package reportmail

import (
	"time"

	"github.com/google/uuid"

	"marginbook/server/api"
)

// recipient is an address that an account has chosen at some time.
type recipient struct {
	ID        uuid.UUID
	AccountID int64
	Address   string
	Status    api.RecipientStatus
	// IsSelected marks the one address that receives the account's reports now.
	IsSelected bool
	// IsConfirmationDue is true from the request for a confirmation mail until it is sent.
	IsConfirmationDue bool
	ConfirmToken      string
	ConfirmExpiresAt  time.Time
	StopToken         string
}

func (r recipient) toAPI() api.Recipient {
	return api.Recipient{Address: r.Address, Status: r.Status}
}

// delivery is one report mail to a recipient.
type delivery struct {
	ID          uuid.UUID
	AccountID   int64
	RecipientID uuid.UUID
	Recipient   recipient
	Month       string
	Format      api.ReportFormat
	Trigger     api.ReportTrigger
	Status      api.DeliveryStatus
	RequestID   *string
	CreatedAt   time.Time
	UpdatedAt   time.Time `gorm:"autoUpdateTime:false"`
}

// unfinishedStatuses are the statuses of a delivery that will be attempted.
var unfinishedStatuses = []api.DeliveryStatus{api.DeliveryStatusQueued, api.DeliveryStatusRetrying}

func (d delivery) toAPI() api.Delivery {
	return api.Delivery{
		Address:   d.Recipient.Address,
		Month:     d.Month,
		Format:    d.Format,
		Trigger:   d.Trigger,
		Status:    d.Status,
		CreatedAt: d.CreatedAt.UTC().Truncate(time.Millisecond),
		UpdatedAt: d.UpdatedAt.UTC().Truncate(time.Millisecond),
	}
}

// reportFile records that the bucket may hold the file of a delivery.
type reportFile struct {
	DeliveryID uuid.UUID `gorm:"primaryKey"`
	AccountID  int64
	CreatedAt  time.Time
}

func formatObjectKey(deliveryID uuid.UUID) string {
	return "reports/" + deliveryID.String()
}
