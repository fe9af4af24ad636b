rules_version = '2';

// Whatever is not allowed here is denied. A client writes only its own preferences and the read
// mark on its own Inbox items; every other change is a server operation.
service cloud.firestore {
  match /databases/{database}/documents {
    // Only verifyCode mints custom tokens, so no other way of signing in counts.
    function signedIn() {
      return request.auth != null && request.auth.token.firebase.sign_in_provider == 'custom';
    }

    function isUser(userId) {
      return signedIn() && request.auth.uid == userId;
    }

    // Judged by the id, so that a listener can wait for a document that does not exist yet.
    function isOwnSeat(id) {
      return isUser(id.split('_')[1]);
    }

    function isOwnHolding(id) {
      return isUser(id.split('_')[0]);
    }

    function seat(collection, channelId) {
      return get(/databases/$(database)/documents/$(collection)/$(channelId + '_' + request.auth.uid)).data;
    }

    function holds(collection, subjectId) {
      return exists(/databases/$(database)/documents/$(collection)/$(request.auth.uid + '_' + subjectId));
    }

    function isOwner(channelId) {
      return signedIn() && seat('staffRoles', channelId).role == 'owner';
    }

    function isOnTeam(channelId) {
      return signedIn() && seat('staffRoles', channelId).role in ['owner', 'staff'];
    }

    // A filtered campaign is checked against the grant, never against its filter.
    function isShownToCaller(id, grants) {
      let campaign = resource.data;
      return signedIn()
        && campaign.status in ['live', 'ended', 'expired']
        && (campaign.visibility == 'public'
          || (campaign.visibility == 'members' && seat('memberships', campaign.channelId).status == 'active')
          || holds(grants, id));
    }

    // The customer's side

    function isIdList(value) {
      return value is list && value.size() <= 500
        && value.join(',').matches('([A-Za-z0-9-]{1,64}(,[A-Za-z0-9-]{1,64})*)?');
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    match /users/{id} {
      allow get: if isUser(id);
      allow update: if isUser(id)
        && changesOnly(['notifyEnabled', 'mutedChannelIds', 'pinnedChannelIds'])
        && request.resource.data.notifyEnabled is bool
        && isIdList(request.resource.data.mutedChannelIds)
        && isIdList(request.resource.data.pinnedChannelIds);
    }

    match /memberships/{id} {
      allow get: if isOwnSeat(id);
      allow list: if isUser(resource.data.userId);
    }

    match /notifications/{id} {
      allow get: if isOwnHolding(id);
      allow list: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && changesOnly(['readAt'])
        && request.resource.data.readAt is int;
    }

    match /grants/{id} {
      allow read: if isUser(resource.data.userId);
    }

    match /couponInstances/{id} {
      allow read: if isUser(resource.data.userId);
    }

    match /stampProgress/{id} {
      allow read: if isUser(resource.data.userId) || isOnTeam(resource.data.channelId);
    }

    match /activity/{id} {
      allow read: if isUser(resource.data.userId) || isOwner(resource.data.channelId);
    }

    // What a channel shows

    match /channels/{id} {
      allow read: if signedIn();
    }

    match /pips/{id} {
      allow read: if isShownToCaller(id, 'notifications') || isOwner(resource.data.channelId);
    }

    match /coupons/{id} {
      allow read: if isShownToCaller(id, 'grants') || isOwner(resource.data.channelId);
    }

    match /stampCards/{id} {
      allow read: if isShownToCaller(id, 'grants') || isOwner(resource.data.channelId);
    }

    // The channel's side

    match /staffRoles/{id} {
      allow get: if isOwnSeat(id);
      allow read: if isUser(resource.data.userId) || isOwner(resource.data.channelId);
    }

    match /members/{id} {
      allow read: if isOnTeam(resource.data.channelId);
    }

    match /channelTags/{channelId} {
      allow get: if isOnTeam(channelId);
    }

    match /audiences/{id} {
      allow read: if isOwner(resource.data.channelId);
    }

    match /campaigns/{id} {
      allow read: if isOwner(resource.data.channelId);
    }

    match /automations/{id} {
      allow read: if isOwner(resource.data.channelId);
    }

    match /links/{id} {
      allow read: if isOwner(resource.data.channelId);
    }

    match /dayTotals/{id} {
      allow read: if isOwner(resource.data.channelId) && resource.data.book == 'open';
    }

    match /monthTotals/{id} {
      allow read: if isOwner(resource.data.channelId) && resource.data.book == 'open';
    }
  }
}
