"""The quiz's content. Each trait has two questions, and an option's index is its score."""

from dataclasses import dataclass

from playbow.profiles.models import PersonalityType


@dataclass(frozen=True)
class Question:
    trait: PersonalityType
    text: str
    options: tuple[str, str, str, str]


QUESTIONS = (
    Question(
        PersonalityType.EXPLORER,
        "You turn down a street you've never walked before. Your dog…",
        (
            "Tries to steer you back to the usual route",
            "Comes along, staying by your side",
            "Perks up and sniffs every gate",
            "Takes the lead like it was their idea",
        ),
    ),
    Question(
        PersonalityType.CUDDLER,
        "You settle on the sofa for the evening. Where's your dog?",
        (
            "In another room, enjoying the peace",
            "On their own bed, where they can see you",
            "Next to you, one paw touching",
            "On top of you, whatever their size",
        ),
    ),
    Question(
        PersonalityType.ATHLETE,
        "You throw a ball as far as you can. What happens?",
        (
            "You go and get it yourself",
            "A polite trot, once or twice",
            "Ten good minutes of fetch",
            "Your arm gives out first",
        ),
    ),
    Question(
        PersonalityType.GUARDIAN,
        "The doorbell rings. Your dog…",
        (
            "Sleeps through it",
            "Lifts one ear",
            "Follows you to see who it is",
            "Announced them before they reached the door",
        ),
    ),
    Question(
        PersonalityType.CLOWN,
        "A sock falls out of the laundry basket. Your dog…",
        (
            "Steps over it with dignity",
            "Gives it a sniff",
            "Carries it off for later",
            "Parades it past you until you give chase",
        ),
    ),
    Question(
        PersonalityType.EXPLORER,
        "You visit a friend's home for the first time. Your dog…",
        (
            "Waits by the door to go home",
            "Settles wherever you sit",
            "Does one lap of the room",
            "Has inspected every cupboard in a minute",
        ),
    ),
    Question(
        PersonalityType.CUDDLER,
        "You stop in the middle of a good ear scratch. Your dog…",
        (
            "Had already wandered off",
            "Sighs and accepts it",
            "Leans in and waits",
            "Puts your hand back where it belongs",
        ),
    ),
    Question(
        PersonalityType.ATHLETE,
        "You get home from an hour's walk. What's next?",
        (
            "Sleep, possibly until tomorrow",
            "A drink and a long nap",
            "A short rest, then a game",
            "That was the warm-up, right?",
        ),
    ),
    Question(
        PersonalityType.GUARDIAN,
        "On a group walk, one of your people falls behind. Your dog…",
        (
            "Doesn't notice",
            "Glances back once",
            "Stops until they catch up",
            "Goes back to fetch them",
        ),
    ),
    Question(
        PersonalityType.CLOWN,
        "Your dog does something silly and everyone laughs. They…",
        (
            "Never do anything silly, thank you",
            "Look a little puzzled",
            "Wag and soak it up",
            "Do it again, but bigger",
        ),
    ),
)
