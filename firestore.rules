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

    function isWhole(value, least, most) {
      return value is int && value >= least && value <= most;
    }

    // Fails for anything but a real YYYY-MM-DD.
    function startOf(day) {
      return day.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        ? timestamp.date(int(day[0:4]), int(day[5:7]), int(day[8:10]))
        : null;
    }

    function isDay(day) {
      return startOf(day).day() == int(day[8:10]);
    }

    // Rules know no time zones, so a day counts from when it begins anywhere until it ends everywhere.
    function hasBegun(day) {
      return request.time > startOf(day) - duration.value(15, 'h');
    }

    // Ids that clients choose start with their uid, so that a teammate cannot take one first.
    function isOwnId(id) {
      return isSelf(id.split('_')[0]) && id.matches('[A-Za-z0-9_-]{1,200}');
    }

    function team(teamId) {
      return get(/databases/$(database)/documents/teams/$(teamId)).data;
    }

    function isOpen(teamId) {
      return team(teamId).status == 'active';
    }

    function seatToWriteFrom() {
      return isOpen(incoming().teamId) ? seats()[incoming().teamId] : null;
    }

    function isSealed(box, longest) {
      return isText(box.nonce, 32, 32) && isText(box.ciphertext, 1, longest);
    }

    function isKeyEnvelope(epoch, memberIds) {
      return isSelf(incoming().senderId)
        && incoming().v == 1
        && incoming().epoch == epoch
        && isText(incoming().keyId, 32, 32)
        && isText(incoming().senderKey, 44, 44)
        && incoming().wraps.keys().hasOnly(memberIds);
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

    match /users/{userId}/keyBackups/{backupId} {
      allow read: if isSelf(userId);
      allow create: if isSelf(userId)
        && hasExactly(['v', 'publicKey', 'secrets', 'code'])
        && incoming().v == 1
        && isText(incoming().publicKey, 44, 44)
        && isSealed(incoming().secrets, 20000)
        && isSealed(incoming().code, 200);
    }

    match /readMarks/{userId} {
      allow get: if isSelf(userId);
      allow create, update: if isSelf(userId)
        && hasExactly(['v', 'readAt'])
        && incoming().v == 1
        && incoming().readAt is map;
    }

    match /notices/{noticeId} {
      allow read: if isSelf(resource.data.userId) && hasSeatIn(resource.data.teamId);
      allow update: if isSelf(resource.data.userId)
        && changesOnly(['read'])
        && incoming().read == true;
    }

    // Teams

    match /teams/{teamId} {
      allow read: if isListedIn(resource.data);
    }

    match /teamMembers/{memberId} {
      allow read: if hasSeatIn(resource.data.teamId);
    }

    match /teamSummaries/{teamId} {
      allow read: if isListedIn(resource.data);
    }

    // Files

    match /keyGrants/{grantId} {
      allow read: if hasSeatIn(resource.data.teamId);
      allow create: if isOwnId(grantId)
        && hasSeatIn(incoming().teamId)
        && hasExactly(['v', 'teamId', 'keyId', 'epoch', 'senderId', 'senderKey', 'wraps'])
        && isKeyEnvelope(team(incoming().teamId).epoch, team(incoming().teamId).memberIds);
    }

    match /files/{fileId} {
      function isSharedWithReader(file) {
        return file.conversationIds == []
          ? seats().keys().hasAny(file.teamIds)
          : hadJoinedBy(conversationAt(file.conversationIds[0]), file.sharedAt);
      }

      function sharesOnlyWithOwnTeams() {
        let added = incoming().teamIds.removeAll(resource == null ? [] : resource.data.teamIds);
        return seats().keys().hasAll(added);
      }

      allow get: if isOwnId(fileId) || isSharedWithReader(resource.data);
      allow create, update: if isOwnId(fileId)
        && hasExactly(['v', 'ownerId', 'conversationIds', 'teamIds', 'sharedAt'])
        && incoming().v == 1
        && isSelf(incoming().ownerId)
        && incoming().sharedAt == request.time
        && sharesOnlyWithOwnTeams()
        && incoming().conversationIds.size() <= 1
        && (incoming().conversationIds == [] || isSharedWithReader(incoming()));
      allow delete: if isOwnId(fileId);

      // At most 100 chunks of 512 KiB and a tag, in base64: 50 MB.
      match /chunks/{index} {
        allow get: if isOwnId(fileId)
          || isSharedWithReader(get(/databases/$(database)/documents/files/$(fileId)).data);
        allow create, update: if isOwnId(fileId)
          && exists(/databases/$(database)/documents/files/$(fileId))
          && index.matches('[1-9]?[0-9]')
          && hasExactly(['v', 'base64'])
          && incoming().v == 1
          && isText(incoming().base64, 1, 699072);
        allow delete: if isOwnId(fileId);
      }
    }

    // Library and program

    function hasExerciseContent() {
      return isText(incoming().title, 1, 80)
        && isText(incoming().instructions, 0, 4000)
        && incoming().attachments is list
        && incoming().attachments.size() <= 5
        && incoming().fileKeys is list
        && incoming().fileKeys.size() == incoming().attachments.size();
    }

    match /exercises/{exerciseId} {
      function isTherapist() {
        return exists(/databases/$(database)/documents/therapistProfiles/$(request.auth.uid));
      }

      allow read: if isSelf(resource.data.ownerTherapistId);
      allow create, update: if isOwnId(exerciseId)
        && isSelf(incoming().ownerTherapistId)
        && isTherapist()
        && hasExactly(['v', 'id', 'ownerTherapistId', 'title', 'instructions', 'attachments', 'fileKeys', 'updatedAt'])
        && incoming().v == 1
        && incoming().id == exerciseId
        && hasExerciseContent()
        && incoming().updatedAt is timestamp
        && (resource == null || incoming().updatedAt >= resource.data.updatedAt);
      allow delete: if isOwnId(exerciseId);
    }

    match /programItems/{itemId} {
      function holdsItsDiscipline() {
        return incoming().discipline != null && seatToWriteFrom().discipline == incoming().discipline;
      }

      function isToday(day) {
        return hasBegun(day) && request.time < startOf(day) + duration.value(37, 'h');
      }

      function revisionOf(item) {
        return {
          'sets': item.sets, 'reps': item.reps, 'durationMin': item.durationMin,
          'daysOfWeek': item.daysOfWeek, 'startDate': item.startDate, 'endDate': item.endDate,
          'status': item.status, 'effectiveFrom': item.effectiveFrom
        };
      }

      function keepsThePast(before, after) {
        return after.effectiveFrom == before.effectiveFrom
          ? after.earlier == before.earlier
            && (revisionOf(after) == revisionOf(before) || isToday(after.effectiveFrom))
          : after.earlier == before.earlier.concat([revisionOf(before)])
            && after.effectiveFrom > before.effectiveFrom
            && isToday(after.effectiveFrom);
      }

      function lastDayOf(item) {
        let endDate = item.endDate == null ? '9999-12-31' : item.endDate;
        return item.status == 'ended' || endDate < item.effectiveFrom ? item.effectiveFrom : endDate;
      }

      function isValidItem(item) {
        return hasExactly([
            'v', 'id', 'teamId', 'exerciseId', 'therapistId', 'discipline', 'title', 'instructions',
            'attachments', 'fileKeys', 'keyEpoch', 'sets', 'reps', 'durationMin', 'daysOfWeek',
            'startDate', 'endDate', 'status', 'effectiveFrom', 'earlier', 'endedOn', 'updatedAt'
          ])
          && item.v == 1
          && item.id == itemId
          && isText(item.exerciseId, 1, 200)
          && hasExerciseContent()
          && item.keyEpoch is int
          && isWhole(item.sets, 1, 20)
          && (item.reps == null
            ? isWhole(item.durationMin, 1, 180)
            : isWhole(item.reps, 1, 100) && item.durationMin == null)
          && isWhole(item.daysOfWeek.size(), 1, 7)
          && item.daysOfWeek.hasOnly([0, 1, 2, 3, 4, 5, 6])
          && isDay(item.effectiveFrom)
          && isDay(item.startDate)
          && (item.endDate == null || (isDay(item.endDate) && item.endDate >= item.startDate))
          && item.status in ['active', 'paused', 'ended']
          && item.endedOn == lastDayOf(item)
          && item.updatedAt == request.time
          && (item.attachments == [] || keeps('attachments') || isWrappedForTodaysTeam());
      }

      // An item names its therapist only while they are in the team.
      allow read: if isSelf(resource.data.therapistId) || hasSeatIn(resource.data.teamId);
      allow create: if isOwnId(itemId)
        && isSelf(incoming().therapistId)
        && holdsItsDiscipline()
        && isValidItem(incoming())
        && incoming().earlier == []
        && isToday(incoming().effectiveFrom)
        && incoming().startDate >= incoming().effectiveFrom;
      allow update: if isSelf(resource.data.therapistId)
        && keeps('therapistId')
        && keeps('teamId')
        && holdsItsDiscipline()
        && isValidItem(incoming())
        && (resource.data.status != 'ended' || changesOnly(['updatedAt']))
        && keepsThePast(resource.data, incoming());
    }

    // Someone who has been removed still holds the sharing keys of earlier epochs.
    function isWrappedForTodaysTeam() {
      return incoming().keyEpoch == team(incoming().teamId).epoch;
    }

    // Journal

    // An equal editedAt is accepted, so that a write can be sent again after a lost reply.
    function isNewestJournalEdit(id) {
      return incoming().v == 1
        && incoming().id == id
        && isDay(incoming().date)
        && hasBegun(incoming().date)
        && incoming().undone is bool
        && incoming().createdAt is timestamp
        && incoming().editedAt is timestamp
        && incoming().savedAt == request.time
        && (resource == null
          || (keeps('teamId') && keeps('date') && incoming().editedAt >= resource.data.editedAt));
    }

    match /exerciseLogs/{logId} {
      function isScore(value) {
        return value == null || isWhole(value, 0, 10);
      }

      function isMarkedAsItsAuthorIs() {
        return incoming().onBehalf == {'patient': false, 'family': true}[seatToWriteFrom().role];
      }

      function isForAnItemOfItsTeam() {
        return get(/databases/$(database)/documents/programItems/$(incoming().programItemId)).data.teamId
          == incoming().teamId;
      }

      allow read: if hasSeatIn(resource.data.teamId);
      allow create, update: if isSelf(incoming().loggedBy)
        && logId == [incoming().loggedBy, incoming().date, incoming().programItemId].join('_')
        && isMarkedAsItsAuthorIs()
        && isForAnItemOfItsTeam()
        && hasExactly([
          'v', 'id', 'teamId', 'date', 'undone', 'createdAt', 'editedAt', 'savedAt', 'programItemId',
          'loggedBy', 'onBehalf', 'setsDone', 'repsDone', 'minutesDone', 'effort', 'pain', 'note'
        ])
        && isNewestJournalEdit(logId)
        && isWhole(incoming().setsDone, 1, 20)
        && (incoming().repsDone == null || isWhole(incoming().repsDone, 1, 100))
        && (incoming().minutesDone == null || isWhole(incoming().minutesDone, 1, 180))
        && isScore(incoming().effort)
        && isScore(incoming().pain)
        && isText(incoming().note, 0, 500);
    }

    match /journalEntries/{entryId} {
      function isThePatient() {
        return seatToWriteFrom().role == 'patient';
      }

      allow read: if hasSeatIn(resource.data.teamId);
      allow create, update: if isOwnId(entryId)
        && isSelf(incoming().authorId)
        && isThePatient()
        && hasExactly([
          'v', 'id', 'teamId', 'date', 'undone', 'createdAt', 'editedAt', 'savedAt', 'authorId',
          'mood', 'text', 'photo', 'keyEpoch'
        ])
        && isNewestJournalEdit(entryId)
        && isWhole(incoming().mood, 1, 5)
        && isText(incoming().text, 0, 2000)
        && incoming().keyEpoch is int
        && (incoming().photo == null
          || keeps('photo')
          || (incoming().photo is map && isWrappedForTodaysTeam()));
    }

    // Conversations

    function conversationAt(id) {
      return get(/databases/$(database)/documents/conversations/$(id)).data;
    }

    // Only current members have a joinedAt.
    function hadJoinedBy(conversation, instant) {
      return instant >= conversation.joinedAt[request.auth.uid];
    }

    match /conversations/{conversationId} {
      function conversation() {
        return conversationAt(conversationId);
      }

      function isOpenToWriter() {
        return isListedIn(conversation()) && isOpen(conversation().teamId);
      }

      allow read: if isListedIn(resource.data);

      match /keys/{envelopeId} {
        allow get: if isListedIn(conversation()) && request.auth.uid in resource.data.wraps;
        allow create: if isOpenToWriter()
          && envelopeId == request.auth.uid + '_' + incoming().keyId
          && hasExactly(['v', 'keyId', 'epoch', 'senderId', 'senderKey', 'wraps'])
          && isKeyEnvelope(conversation().epoch, conversation().memberIds);
      }

      match /messages/{messageId} {
        function itsEnvelope() {
          let envelopeId = incoming().senderId + '_' + incoming().keyId;
          return getAfter(/databases/$(database)/documents/conversations/$(conversationId)/keys/$(envelopeId)).data;
        }

        allow read: if hadJoinedBy(conversation(), resource.data.createdAt);
        allow create: if isOwnId(messageId)
          && isSelf(incoming().senderId)
          && isOpenToWriter()
          && hasExactly(['v', 'id', 'senderId', 'epoch', 'keyId', 'nonce', 'ciphertext', 'createdAt'])
          && incoming().v == 1
          && incoming().id == messageId
          && incoming().epoch == conversation().epoch
          && incoming().epoch == itsEnvelope().epoch
          && isSealed(incoming(), 40000)
          && incoming().createdAt == request.time;
      }

      match /events/{eventId} {
        allow read: if hadJoinedBy(conversation(), resource.data.createdAt);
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
        // Turning a call down is only ever a first word, so a late one throws nobody out.
        function isNewEntry() {
          return incoming().enteredAt == request.time
            && (resource == null || incoming().state in ['ready', 'joined']);
        }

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
          && (isNewEntry() || (keeps('enteredAt') && keeps('instance')))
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
          && isSealed(incoming(), 65536);
      }
    }
  }
}
