package system_test

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"

	"roundbook/server/internal/record"
	"roundbook/server/test/testserver"
)

var httpClient = &http.Client{Timeout: time.Minute, Transport: &http.Transport{MaxIdleConnsPerHost: 1000}}

// device is a sync client that returns failures, where testserver.Client would end the test.
type device struct {
	serverURL string
	token     string
}

func (d device) sendRequest(method, path string, body []byte) ([]byte, error) {
	request, err := http.NewRequest(method, d.serverURL+path, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Authorization", "Bearer "+d.token)
	response, err := httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	responseBody, err := io.ReadAll(response.Body)
	if response.StatusCode != http.StatusOK {
		err = fmt.Errorf("%s %s answered %d: %s", method, path, response.StatusCode, responseBody)
	}
	return responseBody, errors.Join(err, response.Body.Close())
}

func (d device) pushChanges(changes []record.Change) error {
	body, err := json.Marshal(testserver.Object{"records": changes})
	if err == nil {
		_, err = d.sendRequest("POST", "/sync/push", body)
	}
	return err
}

// pullIDs pulls every page after since, and returns the record ids and the last cursor.
func (d device) pullIDs(since string) (ids []string, cursor string, err error) {
	page := record.Page{Cursor: since, HasMore: true}
	for page.HasMore {
		body, err := d.sendRequest("GET", "/sync/pull?since="+page.Cursor, nil)
		if err != nil {
			return nil, "", err
		}
		if err := json.Unmarshal(body, &page); err != nil {
			return nil, "", err
		}
		for _, pulled := range page.Records {
			ids = append(ids, pulled.ID)
		}
	}
	return ids, page.Cursor, nil
}

// sampleData holds a small record and a typical large one.
var sampleData = map[string]testserver.Object{
	record.WeighIn: {"measuredAt": "2027-01-12T08:00:00.000Z", "localDate": "2027-01-12", "kg": 68.9},
	record.Session: {
		"type": "sparring", "startAt": "2027-01-12T18:30:00.000Z", "localDate": "2027-01-12", "durationSec": 1380, "rpe": 8,
		"notes": "Jab was landing. Faded in the last two.", "source": "timer", "rounds": newRounds(6), "sparringPartner": "Leon",
		"avgHr": 162, "peakHr": 189, "maxHr": 195, "templateId": nil, "mode": nil, "distanceM": nil,
	},
}

func newRounds(roundCount int) []testserver.Object {
	rounds := make([]testserver.Object, roundCount)
	for index := range rounds {
		rounds[index] = testserver.Object{"index": index, "workSec": 180, "restSec": 60, "avgHr": 160, "peakHr": 181}
	}
	return rounds
}

func newChanges(recordType string, changeCount int) []record.Change {
	changes := make([]record.Change, changeCount)
	for index := range changes {
		changes[index] = record.Change{Type: recordType, ID: uuid.NewString(), UpdatedAt: 1799740800000, Data: sampleData[recordType]}
	}
	return changes
}
