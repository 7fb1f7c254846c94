rules_version = '2';

// Whatever is not allowed here is denied. Clients write only their own preferences, saved places
// and read marks. Roles, verification, offers, orders and money are written by the server alone.
service cloud.firestore {
  match /databases/{database}/documents {
    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // An ID token outlives its account by up to an hour.
    function isSignedIn() {
      return request.auth != null && getCaller().deleted_at == null;
    }

    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId && isSignedIn();
    }

    function isPartyTo(data) {
      return isOwner(data.shipper_id) || isOwner(data.driver_id);
    }

    function isShipperOfLoad(loadId) {
      return isOwner(get(/databases/$(database)/documents/loads/$(loadId)).data.shipper_id);
    }

    function isPartyToOrder(orderId) {
      return isPartyTo(get(/databases/$(database)/documents/orders/$(orderId)).data);
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    // A pattern counts characters, as the app does. `size()` would count UTF-16 code units.
    function isText(value, maxLength) {
      return value is string && value.matches('(?s).{0,' + string(maxLength) + '}');
    }

    function isDivisionCode(value) {
      return value is string && value.matches('[0-9]{6}');
    }

    function isValidPlace(place) {
      return hasExactly(place, ['lat', 'lng', 'code', 'city_code', 'province_code', 'city', 'city_en',
          'district', 'district_en', 'province', 'province_en', 'address', 'pinned', 'approximate'])
        && place.lat is number && math.abs(place.lat) <= 90
        && place.lng is number && math.abs(place.lng) <= 180
        && isDivisionCode(place.code)
        && isDivisionCode(place.city_code)
        && isDivisionCode(place.province_code)
        && isText(place.city, 60) && isText(place.city_en, 60)
        && (place.district == null || isText(place.district, 60))
        && (place.district_en == null || isText(place.district_en, 60))
        && isText(place.province, 60) && isText(place.province_en, 60)
        && isText(place.address, 200)
        && place.pinned is bool
        && place.approximate is bool;
    }

    // The id is a slot from 0 to 99, which limits a user to 100 saved places.
    function isValidSavedPlace(data, slot) {
      return slot.matches('[1-9]?[0-9]')
        && hasExactly(data, ['id', 'label', 'place', 'saved_at'])
        && data.id == slot
        && isText(data.label, 60)
        && isValidPlace(data.place)
        && data.saved_at is int;
    }

    function isValidReadMark(data, threadId) {
      return hasExactly(data, ['thread_id', 'sequence', 'message_at'])
        && data.thread_id == threadId
        && data.sequence is int
        && data.message_at is int
        && (threadId == 'support'
          || isPartyTo(get(/databases/$(database)/documents/threads/$(threadId)).data));
    }

    function isValidPreferences(data) {
      return hasExactly(data, ['language', 'sms_enabled', 'push_enabled'])
        && data.language in ['zh', 'en']
        && data.sms_enabled is bool
        && data.push_enabled is bool;
    }

    match /preferences/{userId} {
      allow get: if isOwner(userId);
      allow create, update: if isOwner(userId) && isValidPreferences(request.resource.data);
    }

    match /users/{userId} {
      allow get: if isOwner(userId);

      match /savedPlaces/{slot} {
        allow read, delete: if isOwner(userId);
        allow create, update: if isOwner(userId) && isValidSavedPlace(request.resource.data, slot);
      }

      match /readMarks/{threadId} {
        allow read: if isOwner(userId);
        allow create, update: if isOwner(userId) && isValidReadMark(request.resource.data, threadId);
      }

      match /familiarTrucks/{driverId} {
        allow read: if isOwner(userId);
      }

      match /walletTxns/{txnId} {
        allow read: if isOwner(userId);
      }

      match /pointsEntries/{entryId} {
        allow read: if isOwner(userId);
      }

      match /supportMessages/{messageId} {
        allow read: if isOwner(userId);
      }
    }

    match /vehicles/{userId} {
      allow get: if isOwner(userId);
    }

    match /wallets/{userId} {
      allow get: if isOwner(userId);
    }

    match /redemptions/{redemptionId} {
      allow read: if isOwner(resource.data.user_id);
    }

    match /profiles/{userId} {
      allow get: if isSignedIn();
    }

    match /availableTrucks/{driverId} {
      allow read: if isSignedIn();
    }

    match /gifts/{giftId} {
      allow read: if isSignedIn();
    }

    match /loads/{loadId} {
      allow read: if isOwner(resource.data.shipper_id);
      allow read: if resource.data.status == 'open' && isSignedIn() && getCaller().role == 'driver';
      allow get: if isSignedIn()
        && exists(/databases/$(database)/documents/threads/$(loadId + '_' + request.auth.uid));
    }

    // The next documents may not exist yet when a screen starts to listen. Their `get` rules go by
    // the id, so that a party learns of the absence and nobody else does.
    match /cargoValues/{loadId} {
      allow get: if isShipperOfLoad(loadId);
    }

    match /policies/{orderId} {
      allow get: if isPartyToOrder(orderId);
    }

    match /tracking/{orderId} {
      allow get: if resource == null ? isPartyToOrder(orderId) : isPartyTo(resource.data);
    }

    // A thread's id is `<load id>_<driver id>`.
    function isPartyToThread(threadId) {
      let ids = threadId.split('_');
      return isOwner(ids[1]) || isShipperOfLoad(ids[0]);
    }

    match /threads/{threadId} {
      allow get: if isPartyToThread(threadId);
      allow list: if isPartyTo(resource.data);

      match /messages/{messageId} {
        allow read: if isPartyToThread(threadId);
      }
    }

    match /offers/{offerId} {
      allow read: if isPartyTo(resource.data);
    }

    match /orders/{orderId} {
      allow read: if isPartyTo(resource.data);

      match /pings/{pingId} {
        allow read: if isPartyToOrder(orderId);
      }
    }
  }
}
