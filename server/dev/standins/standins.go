// Package standins runs in-memory replacements for Redis, the bucket and SMTP on loopback ports.
package standins

import (
	"errors"
	"net/http/httptest"

	"github.com/alicebob/miniredis/v2"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
)

const bucketName = "reports"

// Services are the running stand-ins.
type Services struct {
	Redis    *miniredis.Miniredis
	S3Server *httptest.Server
	Mailbox  *Mailbox
	objects  *s3mem.Backend
}

// Start starts all stand-ins on ephemeral ports.
func Start() (*Services, error) {
	objects := s3mem.New()
	if err := objects.CreateBucket(bucketName); err != nil {
		return nil, err
	}
	mailbox, err := StartMailbox("127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	redis, err := miniredis.Run()
	if err != nil {
		return nil, errors.Join(err, mailbox.Close())
	}
	s3Server := httptest.NewServer(gofakes3.New(objects).Server())
	return &Services{Redis: redis, S3Server: s3Server, Mailbox: mailbox, objects: objects}, nil
}

// GetEnvironment returns the variables that point a server at the stand-ins.
func (s *Services) GetEnvironment() map[string]string {
	return map[string]string{
		"REDIS_URL":            "redis://" + s.Redis.Addr(),
		"SMTP_URL":             "smtp+insecure://" + s.Mailbox.Address,
		"MAIL_FROM":            "Marginbook <reports@marginbook.test>",
		"S3_BUCKET":            bucketName,
		"S3_ENDPOINT":          s.S3Server.URL,
		"S3_ACCESS_KEY_ID":     "dev",
		"S3_SECRET_ACCESS_KEY": "dev",
	}
}

// CountObjects returns the number of objects in the bucket.
func (s *Services) CountObjects() (int, error) {
	list, err := s.objects.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	if err != nil {
		return 0, err
	}
	return len(list.Contents), nil
}

// Close stops all stand-ins.
func (s *Services) Close() error {
	s.Redis.Close()
	s.S3Server.Close()
	return s.Mailbox.Close()
}
