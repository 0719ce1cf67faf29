rules_version = '2';

// Whatever is not allowed here is refused. Anything that grants access (roles, seats, members,
// invites, public keys) has no write rule: only Cloud Functions write it.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSelf(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isListedIn(record) {
      return request.auth != null && request.auth.uid in record.memberIds;
    }

    function seats() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data.seats;
    }

    function hasSeatIn(teamId) {
      return request.auth != null && teamId in seats();
    }

    function incoming() {
      return request.resource.data;
    }

    function hasExactly(fields) {
      return incoming().keys().toSet() == fields.toSet();
    }

    function changesOnly(fields) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function keeps(field) {
      return resource != null && incoming()[field] == resource.data[field];
    }

    function isText(value, shortest, longest) {
      return value is string && value.size() >= shortest && value.size() <= longest;
    }

    // Accounts

    match /users/{userId} {
      allow get: if isSelf(userId);
      allow update: if isSelf(userId)
        && changesOnly(['displayName', 'adviceAckAt'])
        && (keeps('displayName') || isText(incoming().displayName, 1, 80))
        && (keeps('adviceAckAt')
          || (resource.data.adviceAckAt == null && incoming().adviceAckAt == request.time));
    }

    match /therapistProfiles/{userId} {
      allow get: if isSelf(userId);
      allow update: if isSelf(userId)
        && changesOnly(['regBody', 'regNumber', 'setting'])
        && isText(incoming().regBody, 1, 80)
        && isText(incoming().regNumber, 1, 30)
        && incoming().setting in ['public', 'private'];
    }

    // Teams

    match /teams/{teamId} {
      allow read: if isListedIn(resource.data);
    }

    match /teamMembers/{memberId} {
      allow read: if hasSeatIn(resource.data.teamId);
    }

    // Conversations

    match /conversations/{conversationId} {
      function conversation() {
        return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
      }

      function cameAfterJoining() {
        return isListedIn(conversation())
          && resource.data.createdAt >= conversation().joinedAt[request.auth.uid];
      }

      allow read: if isListedIn(resource.data);

      match /events/{eventId} {
        allow read: if cameAfterJoining();
      }
    }

    // Calls

    match /callSessions/{callId} {
      // A call lists its members only while it is live, so an ended call takes no writes.
      function call() {
        return get(/databases/$(database)/documents/callSessions/$(callId)).data;
      }

      allow read: if isListedIn(resource.data);

      match /participants/{userId} {
        allow read: if isListedIn(call());
        // Only a new entry may change the instance, so a late write from an old one is refused.
        allow create, update: if isSelf(userId)
          && isListedIn(call())
          && hasExactly(['v', 'userId', 'state', 'instance', 'offeredTo', 'enteredAt', 'joinedAt', 'seenAt'])
          && incoming().v == 1
          && incoming().userId == userId
          && incoming().state in ['ready', 'joined', 'left', 'declined', 'busy']
          && isText(incoming().instance, 1, 36)
          && incoming().offeredTo is list
          && incoming().offeredTo.size() <= 9
          && isText(incoming().offeredTo.join(''), 0, 324)
          && incoming().seenAt == request.time
          && (incoming().enteredAt == request.time || (keeps('enteredAt') && keeps('instance')))
          && (incoming().joinedAt in [null, request.time] || keeps('joinedAt'));
      }

      match /signals/{signalId} {
        allow read: if isSelf(resource.data.to) && isListedIn(call());
        allow create: if isSelf(incoming().from)
          && isListedIn(call())
          && signalId.split('_')[0] == request.auth.uid
          && hasExactly(['v', 'from', 'to', 'toInstance', 'nonce', 'ciphertext'])
          && incoming().v == 1
          && incoming().to in call().memberIds
          && isText(incoming().toInstance, 1, 36)
          && isText(incoming().nonce, 32, 32)
          && isText(incoming().ciphertext, 1, 65536);
      }
    }
  }
}
